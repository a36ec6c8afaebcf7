import {
  AlarmClock,
  BatteryLow,
  BellOff,
  CarFront,
  CircleX,
  Coffee,
  CreditCard,
  Hourglass,
  MapPinOff,
  MessageSquareOff,
  ShieldAlert,
  Siren,
  Star,
  WifiOff,
  Wrench,
} from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatCountry, formatMoney, formatTime, orErased, orNoName } from '../../utils/format.js';
import { RIDE_STATUS } from '../../utils/rideStatuses.js';
import { alarmTitle } from '../alarms/AlarmCard.jsx';
import {
  RESERVATION_ALERT_KINDS,
  RESERVATIONS_HASH,
} from '../reservations/reservationAlertKinds.js';
import { TRACK_ALERT_KINDS } from '../tracks/trackAlertKinds.js';

export const ALERT_KINDS = {
  alarm: { icon: Siren, tone: 'danger', title: alarmTitle },
  safety_concern: { icon: ShieldAlert, tone: 'danger', title: alarmTitle },
  ...TRACK_ALERT_KINDS,
  ...RESERVATION_ALERT_KINDS,
  silent_on_ride: { icon: WifiOff, tone: 'danger', title: () => t('live.alert.silent_on_ride') },
  card_declined: {
    icon: CreditCard,
    tone: 'danger',
    title: ({ amount }) => t('live.alert.card_declined', { amount: formatMoney(amount) }),
  },
  stuck_ride: {
    icon: Hourglass,
    tone: 'danger',
    title: ({ status }) => t('live.alert.stuck_ride', { status: RIDE_STATUS[status].label }),
  },
  push_failing: { icon: BellOff, tone: 'danger', title: () => t('delivery.push_failing.title') },
  sms_failing: {
    icon: MessageSquareOff,
    tone: 'danger',
    title: () => t('delivery.sms_failing.title'),
  },
  sms_capped: {
    icon: MessageSquareOff,
    tone: 'warning',
    title: () => t('delivery.sms_capped.title'),
  },
  rider_stranded: {
    icon: CarFront,
    tone: 'danger',
    title: ({ status }) =>
      status === 'no_driver'
        ? t('sendCar.alert.rider_left_stranded')
        : t('sendCar.alert.rider_stranded'),
  },
  rider_waiting: {
    icon: Hourglass,
    tone: 'warning',
    title: () => t('sendCar.alert.rider_waiting'),
  },
  ride_declined: { icon: CarFront, tone: 'danger', title: () => t('sendCar.alert.ride_declined') },
  charged_after_replacement: {
    icon: CreditCard,
    tone: 'danger',
    title: ({ amount }) =>
      t('sendCar.alert.charged_after_replacement', { amount: formatMoney(amount) }),
  },
  codes_capped: {
    icon: MessageSquareOff,
    tone: 'warning',
    title: ({ cap, country }) =>
      t(`riders.alert.codes_capped.${cap}`, { country: country && formatCountry(country) }),
  },
  many_cancellations: {
    icon: CircleX,
    tone: 'warning',
    title: ({ count }) => t('riders.alert.many_cancellations', { count }),
  },
  car_problem: {
    icon: Wrench,
    tone: 'danger',
    title: ({ plate }) => t('live.alert.car_problem', { plate }),
  },
  charged_after_cancel: {
    icon: CreditCard,
    tone: 'danger',
    title: ({ amount }) => t('live.alert.charged_after_cancel', { amount: formatMoney(amount) }),
  },
  silent_car: { icon: WifiOff, tone: 'warning', title: () => t('live.alert.silent_car') },
  off_road: {
    icon: MapPinOff,
    tone: 'warning',
    title: () => t('live.alert.off_road'),
  },
  unsure_position: {
    icon: MapPinOff,
    tone: 'warning',
    title: () => t('live.alert.unsure_position'),
  },
  low_battery: {
    icon: BatteryLow,
    tone: 'warning',
    title: ({ batteryPercent }) => t('live.alert.low_battery', { percent: batteryPercent }),
  },
  long_break: {
    icon: Coffee,
    tone: 'warning',
    title: ({ since }) => t('shifts.longBreak', { time: formatTime(since) }),
  },
  driver_missing: {
    icon: AlarmClock,
    tone: 'warning',
    title: ({ since }) => t('live.alert.driver_missing', { time: formatTime(since) }),
  },
  low_rating: {
    icon: Star,
    tone: 'warning',
    title: ({ stars }) => t('live.alert.low_rating', { count: stars }),
  },
};

/** An urgent alert makes a sound when it appears. */
export const isUrgent = ({ kind }) => ALERT_KINDS[kind].tone === 'danger';

export const keyOf = ({ kind, id, rideId, driverId, riderId, country, cap }) =>
  `${kind} ${id ?? rideId ?? driverId ?? riderId ?? country ?? cap}`;

/** The page on which the trouble can be put right. */
export function pageFor({ kind, riderId, rideId, driverId, driverName, stars, plate }) {
  if (kind === 'reservation_at_risk' && !rideId) return `/${RESERVATIONS_HASH}`;
  if (['many_cancellations', 'reservation_failed'].includes(kind)) return `/riders/${riderId}`;
  if (kind === 'car_problem') return `/vehicles?${new URLSearchParams({ q: plate })}`;
  if (kind === 'low_rating') return `/feedback?stars=${stars}&handled=false`;
  if (kind === 'driver_missing') return `/drivers?${new URLSearchParams({ q: driverName })}`;
  return rideId ? `/rides/${rideId}` : driverId && `/?car=${driverId}`;
}

/** Whom to call about it. */
export const contactFor = (alert) =>
  alert.role === 'rider' || ('riderName' in alert && !alert.driverId)
    ? { name: orNoName(alert.riderName), phone: alert.riderPhone }
    : { name: orErased(alert.driverName), phone: alert.driverPhone };
