import { placeLine } from '@tyari/common/places.js';
import { lettersAndDigits } from '@tyari/common/text.js';
import { CalendarClock, CalendarX, SearchX } from 'lucide-react';
import { memo, useState } from 'react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDayAndTime, formatMoney } from '../../utils/format.js';
import { Blank } from '../common/Blank.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Control } from '../common/Control.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { cancelReservationForm, moveReservationForm } from './reservationForms.js';

function Reservation({ reservation }) {
  const openForm = useFormModal();
  const { pickupAt, pickup, dropoff, pickupNote, fare, rider, risk, isInDoubt } = reservation;
  const name = rider.firstName ?? t('common.noName');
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

  const wanted = lettersAndDigits(search).replace(/^00/, '');
  const found = reservations.filter(({ rider }) =>
    lettersAndDigits(`${rider.firstName ?? ''} ${rider.phone}`).includes(wanted),
  );

  return (
    <>
      <Control
        type="search"
        label={t('reservations.search')}
        className="px-4 pt-3"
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
