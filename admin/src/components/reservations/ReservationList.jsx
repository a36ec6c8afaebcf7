import { placeLine } from '@tyari/common/places.js';
import { CalendarClock, CalendarX, SearchX } from 'lucide-react';
import { memo, useState } from 'react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDayAndTime, formatMoney, orNoName } from '../../utils/format.js';
import { matchesSearch } from '../../utils/search.js';
import { Blank } from '../common/Blank.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Control } from '../common/Control.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { cancelReservationForm, moveReservationForm } from './reservationForms.js';

function Reservation({ reservation }) {
  const openForm = useFormModal();
  const { pickupAt, pickup, dropoff, pickupNote, fare, rider, risk, isInDoubt } = reservation;
  const name = orNoName(rider.firstName);
  const actions = [
    {
      label: t('reservations.move.action'),
      icon: CalendarClock,
      onClick: () => openForm(moveReservationForm(reservation)),
    },
    {
      label: t('reservations.cancel.action'),
      icon: CalendarX,
      isDanger: true,
      onClick: () => openForm(cancelReservationForm(reservation)),
    },
  ];

  return (
    <li className="flex items-start gap-2 py-3 pr-2 pl-4">
      <div className="min-w-0 flex-1 wrap-anywhere">
        <p className="font-semibold">
          {formatDayAndTime(pickupAt)} · {formatMoney(fare)}
        </p>
        <p className="flex flex-wrap gap-x-2 *:py-0.5">
          <Link to={`/riders/${rider.id}`} className="link">
            {name}
          </Link>
          <PhoneLink phone={rider.phone} />
        </p>
        <p className="text-text-muted">
          {placeLine(pickup)} → {placeLine(dropoff)}
        </p>
        {pickupNote && <p className="text-text-muted italic">{pickupNote}</p>}
        {risk && (
          <p className="mt-1 font-medium text-danger-text">
            {t(`reservations.risk.${risk}`)} {isInDoubt && t('reservations.riderWarned')}
          </p>
        )}
      </div>
      <RowMenu name={`${name}, ${formatDayAndTime(pickupAt)}`} items={actions} />
    </li>
  );
}

export const ReservationList = memo(function ReservationList({ reservations }) {
  const [search, setSearch] = useState('');
  if (reservations.length === 0) {
    return (
      <Blank
        icon={CalendarClock}
        title={t('reservations.empty.title')}
        hint={t('reservations.empty.hint')}
      />
    );
  }

  const found = reservations.filter(({ rider }) =>
    matchesSearch(`${rider.firstName ?? ''} ${rider.phone}`, search),
  );

  return (
    <>
      <Control
        type="search"
        label={t('reservations.search')}
        className="p-4 pb-2"
        value={search}
        onChange={({ target }) => setSearch(target.value)}
      />
      {found.length === 0 && (
        <Blank icon={SearchX} title={t('table.noMatch.title')} hint={t('table.noMatch.hint')} />
      )}
      <ul className="divide-y text-sm">
        {found.map((reservation) => (
          <Reservation key={reservation.id} reservation={reservation} />
        ))}
      </ul>
    </>
  );
});
