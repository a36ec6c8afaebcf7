import { localDay, momentAt, plusDays } from '@tyari/common/cityTime.js';
import { BOOK_AHEAD } from '@tyari/common/reservations.js';
import { string } from 'yup';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { formatDay, formatDayAndTime, formatTime, orNoName } from '../../utils/format.js';
import { typedTime } from '../../utils/rules.js';

const DAY_NAMES = [t('reservations.today'), t('reservations.tomorrow')];

export const dayOptions = () =>
  Array.from({ length: BOOK_AHEAD.mostDays + 1 }, (_, daysAhead) => {
    const value = plusDays(today(), daysAhead);
    const label = [DAY_NAMES[daysAhead], formatDay(value, 'EEE d MMM')].filter(Boolean).join(', ');
    return { value, label };
  });

/** A moment as its two fields hold it. */
export const dayAndTimeOf = (moment) => ({ day: localDay(moment), time: formatTime(moment) });

function withNearestTimes(error) {
  const times = error.details?.nearestTimes?.map(formatDayAndTime).join('; ');
  if (times) error.message += ` ${t('reservations.nearest', { times })}`;
  throw error;
}

export const moveReservationForm = ({ id, pickupAt }) => ({
  title: t('reservations.move.action'),
  description: t('reservations.move.description'),
  values: dayAndTimeOf(pickupAt),
  fields: [
    {
      name: 'day',
      label: t('reservations.when'),
      half: true,
      options: dayOptions(),
      rule: string(),
    },
    {
      name: 'time',
      label: t('reservations.time'),
      type: 'time',
      half: true,
      rule: typedTime().required(t('form.time.invalid')),
    },
  ],
  submitLabel: t('reservations.move.action'),
  onSubmit: ({ day, time }) =>
    save(
      http.patch(`/reservations/${id}`, { pickupAt: momentAt(day, time) }).catch(withNearestTimes),
      t('reservations.move.done'),
    ),
});

export const cancelReservationForm = ({ id, pickupAt, rider }) => ({
  title: t('reservations.cancel.title', { name: orNoName(rider.firstName) }),
  description: t('reservations.cancel.description', { time: formatDayAndTime(pickupAt) }),
  submitLabel: t('reservations.cancel.action'),
  cancelLabel: t('reservations.cancel.keep'),
  isDanger: true,
  onSubmit: () => save(http.post(`/reservations/${id}/cancel`, {}), t('reservations.cancel.done')),
});
