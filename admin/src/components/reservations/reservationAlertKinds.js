import { CalendarClock, CalendarX } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatDayAndTime } from '../../utils/format.js';

/** A link to Live with this hash opens the list of reservations. */
export const RESERVATIONS_HASH = '#reserved';

export const RESERVATION_ALERT_KINDS = {
  reservation_at_risk: {
    icon: CalendarClock,
    tone: 'danger',
    title: ({ pickupAt, risk }) =>
      t('reservations.alert', {
        time: formatDayAndTime(pickupAt),
        risk: t(`reservations.risk.${risk}`),
      }),
  },
  reservation_failed: {
    icon: CalendarX,
    tone: 'danger',
    title: ({ pickupAt }) => t('reservations.failed', { time: formatDayAndTime(pickupAt) }),
  },
};
