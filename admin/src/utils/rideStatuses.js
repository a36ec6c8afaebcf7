import { t } from '../services/i18n.js';

/** Each state of a ride as the desk reads it: shorter than the rider's wording, with a tone. */
export const RIDE_STATUS = {
  requested: { label: t('rides.status.requested'), tone: 'warning' },
  assigned: { label: t('rides.status.assigned'), tone: 'primary' },
  en_route: { label: t('rides.status.en_route'), tone: 'primary' },
  arrived: { label: t('rides.status.arrived'), tone: 'primary' },
  in_progress: { label: t('rides.status.in_progress'), tone: 'primary' },
  awaiting_payment: { label: t('rides.status.awaiting_payment'), tone: 'warning' },
  completed: { label: t('rides.status.completed'), tone: 'success' },
  cancelled: { label: t('rides.status.cancelled'), tone: 'neutral' },
  no_driver: { label: t('rides.status.no_driver'), tone: 'danger' },
};

export const PAYMENT_STATE = {
  taken: { label: t('payment.state.taken'), tone: 'success' },
  unresolved: { label: t('payment.state.unresolved'), tone: 'danger' },
  settled: { label: t('payment.state.settled'), tone: 'success' },
  refunded: { label: t('payment.state.refunded'), tone: 'neutral' },
  reversed: { label: t('payment.state.reversed'), tone: 'neutral' },
};
