/** Each state of a ride as the desk reads it: shorter than the rider's wording, with a tone. */
export const RIDE_STATUS = {
  requested: { label: 'Searching', tone: 'warning' },
  assigned: { label: 'Assigned', tone: 'primary' },
  en_route: { label: 'On the way', tone: 'primary' },
  arrived: { label: 'At pickup', tone: 'primary' },
  in_progress: { label: 'On the trip', tone: 'primary' },
  awaiting_payment: { label: 'Awaiting payment', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  no_driver: { label: 'No driver', tone: 'danger' },
};

export const PAYMENT_STATE = {
  taken: { label: 'Paid', tone: 'success' },
  unresolved: { label: 'To settle or refund', tone: 'danger' },
  settled: { label: 'Settled', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};
