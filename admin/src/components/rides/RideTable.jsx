import { formatKm, formatMoney } from '@tyari/common/format.js';
import { formatPhone } from '@tyari/common/phone.js';
import { Route } from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { RideStatus } from './RideStatus.jsx';

const COLUMNS = [
  { header: 'Booked', cell: (ride) => <Moment at={ride.createdAt} rideId={ride.id} /> },
  {
    header: 'Trip',
    cell: ({ pickupLabel, dropoffLabel }) => (
      <TwoLines second={pickupLabel && `from ${pickupLabel}`}>{orErased(dropoffLabel)}</TwoLines>
    ),
  },
  {
    header: 'Rider',
    cell: ({ riderName, riderPhone }) =>
      riderPhone && (
        <TwoLines second={<span className="whitespace-nowrap">{formatPhone(riderPhone)}</span>}>
          {riderName}
        </TwoLines>
      ),
  },
  {
    header: 'Driver',
    wideOnly: true,
    cell: ({ driverName, plate }) =>
      plate && <TwoLines second={plate}>{orErased(driverName)}</TwoLines>,
  },
  { header: 'Status', cell: ({ status }) => <RideStatus status={status} /> },
  {
    header: 'Fare',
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
  title: 'No rides yet',
  hint: 'A ride shows here the moment that a rider confirms it.',
};

export function RideTable(props) {
  const navigate = useNavigate();
  return (
    <Table
      onOpen={(ride) => navigate(`/rides/${ride.id}`)}
      label="Rides"
      columns={COLUMNS}
      blank={BLANK}
      {...props}
    />
  );
}
