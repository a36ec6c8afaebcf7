import { DAY, MINUTE, NO_SHOW_AFTER_MS } from './limits.js';

export const BOOK_AHEAD = { leastMinutes: 30, mostDays: 7 };
export const MOST_RESERVATIONS = 3;
/** Pickers and suggestions keep to this grid. The API takes any time. */
export const PICKUP_STEP_MS = 5 * MINUTE;

/** The first and the last time that can be booked, in milliseconds. */
export function bookableRange(now) {
  const thisMinute = Math.floor(now / MINUTE) * MINUTE;
  return {
    earliest: thisMinute + BOOK_AHEAD.leastMinutes * MINUTE,
    latest: +now + BOOK_AHEAD.mostDays * DAY,
  };
}

/** Every time on the grid that can be booked, in milliseconds. */
export function bookableTimes(now) {
  const { earliest, latest } = bookableRange(now);
  const first = Math.ceil(earliest / PICKUP_STEP_MS) * PICKUP_STEP_MS;
  const length = Math.floor((latest - first) / PICKUP_STEP_MS) + 1;
  return Array.from({ length }, (_, step) => first + step * PICKUP_STEP_MS);
}

/**
 * From when a rider whose car has arrived is a no-show, in milliseconds. It counts from when they
 * were told, which is later than the tap if the driver had no signal, or else from the agreed time.
 */
export const noShowFrom = ({ statusAt, pickupAt }) =>
  Math.max(new Date(statusAt), new Date(pickupAt ?? statusAt)) + NO_SHOW_AFTER_MS;

/** Since when a ride has waited in its state. A car that came early starts only at the agreed time. */
export const waitStartOf = (ride) =>
  ride.status === 'arrived' ? new Date(noShowFrom(ride) - NO_SHOW_AFTER_MS) : ride.statusAt;
