// How the planner treats a ride with a `pickupAt`. Until a car sets out, it `isReservation`.
import { DRIVER_SEARCH_MS, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { flatMetres } from '../../maps/shapes.js';
import { BOARDING_AND_PAYING_MS } from './eligibility.js';

/** About the longest that a ride in town and the drive back can take. */
export const PLANNED_AHEAD_MS = HOUR;
/** A reservation is a ride by this long before its time, with or without a car. */
const RIDE_MADE_BY_MS = 5 * MINUTE;
/** How long after the agreed time the search for a car goes on. */
const SEARCH_PAST_TIME_MS = 10 * MINUTE;

/** For the driver to answer, and for traffic. */
const SET_OUT_EARLY = { seconds: 120, shareOfDrive: 0.1 };
/** Few drives through town average less than these 18 km/h as the crow flies. */
const SLOW_METRES_PER_SECOND = 5;
const ROAD_METRES_PER_METRE = 1.4;

const secondsUntil = ({ pickupAt }, now) => Math.max(0, (pickupAt - now) / SECOND);

const secondsNeededFor = ({ seconds }) =>
  seconds * (1 + SET_OUT_EARLY.shareOfDrive) + SET_OUT_EARLY.seconds;

/** When a search for a car that starts now ends. */
export const searchEndOf = ({ pickupAt }, now) =>
  new Date(Math.max(+now + DRIVER_SEARCH_MS, +(pickupAt ?? -Infinity) + SEARCH_PAST_TIME_MS));

/** A cautious guess, for where routing would cost more than it is worth. */
export function roughDrive(from, to) {
  const metres = flatMetres(from, to);
  return { metres: metres * ROAD_METRES_PER_METRE, seconds: metres / SLOW_METRES_PER_SECOND };
}

/** Whether a reservation has to become a ride now. `match` is the planner's for it, if any. */
export const isDue = (reservation, match, now) =>
  reservation.pickupAt - now <= RIDE_MADE_BY_MS ||
  (Boolean(match) &&
    !match.car.freeAt &&
    secondsUntil(reservation, now) <= secondsNeededFor(match.drive));

/** Whether an idle car can do a ride first, and still be in time for the reservation. */
export const fitsBefore = (reservation, { ride, drive }, now) =>
  drive.seconds +
    ride.tripSeconds +
    BOARDING_AND_PAYING_MS / SECOND +
    secondsNeededFor(roughDrive(ride.dropoff ?? ride.pickup, reservation.pickup)) <=
  secondsUntil(reservation, now);

/** More than any ride that was booked on the spot is worth. */
const WORTH_OF_A_CAR = 6;
const WORTH_OF_BEING_ON_TIME = 3;
/** Lateness counts by its square, so that half a minute costs next to nothing. */
const HALF_ON_TIME_SECONDS = 420;
/** Of two reservations that need the same car, the earlier gets it. */
const TWICE_AS_URGENT_SECONDS = 900;
/** Standing is a little cheaper than driving empty, so of two idle cars the nearer is kept. */
const STANDING_WEIGHT = 0.9;

/**
 * What keeping the promise with this car is worth, and the seconds for which the car would carry no
 * one. `arrivalSeconds` is how soon it can be there.
 */
export function weighAgreedTime({ ride, drive }, arrivalSeconds, now) {
  const secondsLeft = secondsUntil(ride, now);
  const lateSeconds = Math.max(0, arrivalSeconds - secondsLeft);
  const onTime = 0.5 ** ((lateSeconds / HALF_ON_TIME_SECONDS) ** 2);
  const urgency = 2 ** ((PLANNED_AHEAD_MS / SECOND - secondsLeft) / TWICE_AS_URGENT_SECONDS);
  return {
    promiseWorth: (WORTH_OF_A_CAR + WORTH_OF_BEING_ON_TIME * onTime) * urgency,
    emptySeconds: drive.seconds + Math.max(0, secondsLeft - arrivalSeconds) * STANDING_WEIGHT,
  };
}
