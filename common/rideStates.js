/** States in which a ride holds its driver, in the order that a ride passes them. */
export const DRIVEN_STATUSES = [
  'assigned',
  'en_route',
  'arrived',
  'in_progress',
  'awaiting_payment',
];
const OPEN_STATUSES = ['requested', ...DRIVEN_STATUSES];
const CLOSED_STATUSES = ['completed', 'cancelled', 'no_driver'];
export const RIDE_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];

export const ACCEPTED_STATUSES = DRIVEN_STATUSES.slice(1);
const UNDER_WAY_STATUSES = ['en_route', 'arrived', 'in_progress'];

/**
 * Everything that can happen to a booked ride: who may take each step, and from which states.
 * A step with no `to` leaves the state as it is. `stamp` names the time that the step records.
 */
export const RIDE_STEPS = {
  await_car: { by: { system: ['requested'] } },
  stop_awaiting: { by: { system: ['requested'] } },
  // Gives back the time that an outage took, in the states where someone's time is running.
  extend: { by: { system: ['requested', 'assigned', 'arrived'] } },
  assign: {
    to: 'assigned',
    stamp: 'assignedAt',
    by: { system: ['requested'], ops: ['requested'] },
  },
  release: { to: 'requested', by: { driver: ['assigned'], system: ['assigned'] } },
  give_up: { to: 'no_driver', by: { driver: ['assigned'], system: ['requested', 'assigned'] } },
  replace_car: {
    to: 'requested',
    by: { driver: UNDER_WAY_STATUSES, ops: ['assigned', ...UNDER_WAY_STATUSES] },
  },
  book_again: { by: { ops: ['no_driver'] } },
  accept: { to: 'en_route', stamp: 'acceptedAt', by: { driver: ['assigned'] } },
  arrive: { to: 'arrived', stamp: 'arrivedAt', by: { driver: ['en_route'] } },
  start: { to: 'in_progress', stamp: 'startedAt', by: { driver: ['arrived'] } },
  end: { to: 'awaiting_payment', stamp: 'endedAt', by: { driver: ['in_progress'] } },
  edit_note: { by: { rider: ['requested', 'assigned', 'en_route', 'arrived'] } },
  message: { by: { rider: ['en_route', 'arrived'], driver: ['en_route', 'arrived'] } },
  card_declined: { by: { driver: ['awaiting_payment'] } },
  // A driver's phone can die at any point of the trip, so ops may record the slip from any of them.
  pay: { to: 'completed', by: { driver: ['awaiting_payment'], ops: ACCEPTED_STATUSES } },
  cancel: {
    to: 'cancelled',
    by: {
      rider: ['requested', 'assigned', 'en_route'],
      driver: ['en_route', 'arrived'],
      ops: OPEN_STATUSES,
    },
  },
  charge_after_cancel: { by: { driver: ['cancelled'], ops: ['cancelled'] } },
  not_charged: { by: { driver: ['cancelled'] } },
  // Whoever pays or cancels second changes no outcome, but what they typed is kept.
  late_reference: { by: { driver: ['completed', 'cancelled'], ops: ['completed', 'cancelled'] } },
  late_reason: { by: { ops: ['cancelled'] } },
  settle: { by: { ops: ['cancelled'] } },
  refund: { by: { ops: CLOSED_STATUSES } },
  reverse: { by: { ops: CLOSED_STATUSES } },
  pay_again: { by: { driver: ['completed'], ops: ['completed'] } },
  slip_amount: { by: { ops: CLOSED_STATUSES } },
  waive: { by: { ops: ['completed', 'cancelled'] } },
  rate: { by: { rider: ['completed'] } },
  late_feedback: { by: { rider: ['completed'] } },
};

/** The driver's four buttons, keyed by the state that each one leads to. */
export const TRIP_STEPS = Object.fromEntries(
  ['accept', 'arrive', 'start', 'end'].map((step) => [RIDE_STEPS[step].to, step]),
);

export const NO_SHOW_REASON = 'rider_no_show';
export const CAR_PROBLEM_REASON = 'car_problem';
export const UNSAFE_REASON = 'felt_unsafe';
/** Why a driver lost a ride that ops gave to another car. */
export const REPLACED_REASON = 'replaced';
// Only rides cancelled under 1.0.0 have this one.
const DRIVER_GONE_REASON = 'driver_unavailable';

/** The reasons that a driver chooses from. */
export const DRIVER_CANCEL_REASONS = [
  NO_SHOW_REASON,
  'rider_asked',
  'cannot_reach_pickup',
  'too_many_passengers',
  CAR_PROBLEM_REASON,
  UNSAFE_REASON,
];

/** A `cancelReason` is either a code, which has words in every language, or text that someone typed. */
export const isCancelCode = (reason) =>
  reason === DRIVER_GONE_REASON || DRIVER_CANCEL_REASONS.includes(reason);

export const isOpen = (status) => OPEN_STATUSES.includes(status);
export const isDriven = (status) => DRIVEN_STATUSES.includes(status);
export const isCarComing = (status) => status === 'assigned' || status === 'en_route';
export const mayTakeStep = (role, step, status) =>
  RIDE_STEPS[step].by[role]?.includes(status) ?? false;

/** The state that the driver's main button leads to, if there is one. */
export const nextTripStatus = (status) =>
  Object.keys(TRIP_STEPS).find((next) => mayTakeStep('driver', TRIP_STEPS[next], status));

/** Replies and socket messages overtake each other, so a client keeps the higher version. */
export const newerRide = (known, heard) =>
  known?.id === heard.id && known.version > heard.version ? known : heard;
