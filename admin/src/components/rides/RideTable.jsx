import { formatPhone } from '@tyari/common/phone.js';
import { placeLine } from '@tyari/common/places.js';
import { Route } from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { formatKm, formatMoney, orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { RideStatus } from './RideStatus.jsx';

function tripCell({ pickupLabel, pickupDetail, dropoffLabel, dropoffDetail }) {
  const place = placeLine({ label: pickupLabel, detail: pickupDetail });
  return (
    <TwoLines second={place && t('rides.from', { place })}>
      {placeLine({ label: orErased(dropoffLabel), detail: dropoffDetail })}
    </TwoLines>
  );
}

const RIDER_COLUMN = {
  header: t('common.rider'),
  cell: ({ riderName, riderPhone }) =>
    riderPhone ? (
      <TwoLines second={<span className="whitespace-nowrap">{formatPhone(riderPhone)}</span>}>
        {riderName}
      </TwoLines>
    ) : (
      riderName
    ),
};

const COLUMNS = [
  { header: t('rides.booked'), cell: (ride) => <Moment at={ride.createdAt} rideId={ride.id} /> },
  {
    header: t('rides.trip'),
    isLong: true,
    cell: tripCell,
  },
  RIDER_COLUMN,
  {
    header: t('common.driver'),
    wideOnly: true,
    cell: ({ driverName, plate }) =>
      plate && <TwoLines second={plate}>{orErased(driverName)}</TwoLines>,
  },
  { header: t('common.status'), cell: ({ status }) => <RideStatus status={status} /> },
  {
    header: t('common.fare'),
    alignEnd: true,
    cell: ({ fare, distanceKm }) => (
      <div className="whitespace-nowrap">
        <TwoLines second={formatKm(distanceKm)}>{formatMoney(fare)}</TwoLines>
      </div>
    ),
  },
];

const BLANK = {
  icon: Route,
  title: t('rides.empty.title'),
  hint: t('rides.empty.hint'),
};

export function RideTable({ isOneRider = false, ...props }) {
  const navigate = useNavigate();
  return (
    <Table
      onOpen={(ride) => navigate(`/rides/${ride.id}`)}
      label={t('rides.title')}
      columns={COLUMNS.filter((column) => !isOneRider || column !== RIDER_COLUMN)}
      blank={BLANK}
      {...props}
    />
  );
}
