import { CITY_CENTRE } from '@tyari/common/city.js';
import { SECOND } from '@tyari/common/limits.js';
import { munkres } from 'munkres';
import { flatMetres } from '../../maps/shapes.js';
import { fitsBefore, isDue, weighAgreedTime } from './agreedTime.js';
import { canDoRide } from './eligibility.js';

/** When a car will be free is a guess. It has to win by this much, and is overdue once this late. */
const FINISH_MARGIN_SECONDS = 60;

/**
 * Each such wait halves what a match is worth. So one near and one far pickup beat two middling
 * ones, and in a rush the cars spend their time carrying riders.
 */
const HALF_WORTH_SECONDS = 180;
/** Few cars come free on the outskirts. Without a head start, riders there would always lose. */
const HEAD_START = { secondsPerKm: 25, mostSeconds: 250 };
/** A shorter trip frees its car sooner. With more weight than this, long trips would lose out. */
const TRIP_TIME_WEIGHT = 0.4;
/** A ride that has waited has fewer chances left. */
const TIME_WAITED = { weight: 0.5, mostSeconds: 180 };
/** What it adds to reach a rider this soon after they booked. */
const ON_TIME = { seconds: 600, worth: 0.1 };
/** A rider whose car broke down on the way goes before those who have yet to set out. */
const STRANDED_HEAD_START_SECONDS = 1800;

const secondsWaited = ({ createdAt }, now) => (now - (createdAt ?? now)) / SECOND;

function headStartOf(ride, now) {
  const { pickup, pickupAt, tripSeconds, isStranded } = ride;
  if (isStranded) return STRANDED_HEAD_START_SECONDS;
  if (pickupAt) return 0;
  const kmOut = flatMetres(CITY_CENTRE, pickup) / 1000;
  return (
    Math.min(kmOut * HEAD_START.secondsPerKm, HEAD_START.mostSeconds) +
    Math.min(secondsWaited(ride, now) * TIME_WAITED.weight, TIME_WAITED.mostSeconds) -
    tripSeconds * TRIP_TIME_WEIGHT
  );
}

/** Null if the car can't be counted on before the ride's search ends. */
function secondsUntilFree({ freeAt }, { deadlineAt }, now) {
  if (!freeAt) return 0;
  const seconds = Math.round((freeAt - now) / SECOND);
  const isOverdue = seconds < -FINISH_MARGIN_SECONDS;
  return isOverdue || Math.max(freeAt, now) >= deadlineAt ? null : Math.max(seconds, 0);
}

function matchOf({ ride, car, drive, now }) {
  const busySeconds = secondsUntilFree(car, ride, now);
  if (!drive || busySeconds === null || !canDoRide({ car, ride, drive, now })) return null;
  return { ride, car, drive, pickupSeconds: busySeconds + drive.seconds };
}

/** Above zero for any wait, so no car is left idle beside a ride that has none. */
function worthOf(match, headStartSeconds, now) {
  const worthAfter = (seconds) => 0.5 ** ((seconds - headStartSeconds) / HALF_WORTH_SECONDS);
  const arrivalSeconds = match.pickupSeconds + (match.car.freeAt ? FINISH_MARGIN_SECONDS : 0);
  if (!match.ride.pickupAt) {
    const isOnTime = secondsWaited(match.ride, now) + arrivalSeconds <= ON_TIME.seconds;
    return worthAfter(arrivalSeconds) + (isOnTime ? ON_TIME.worth : 0);
  }
  const { promiseWorth, emptySeconds } = weighAgreedTime(match, arrivalSeconds, now);
  return promiseWorth + worthAfter(emptySeconds);
}

/** Out of `matches[ride][car]`, those that together are worth the most. */
function bestOf(matches, rides, now) {
  const costs = rides.map((ride, row) => {
    // A second for each place in the queue settles ties for the older ride.
    const headStartSeconds = headStartOf(ride, now) - row;
    return matches[row].map((match) => (match ? -worthOf(match, headStartSeconds, now) : 0));
  });
  return munkres(costs)
    .map(([row, column]) => matches[row][column])
    .filter(Boolean);
}

/** Whether a match's car is to set out now. Otherwise the next plan may choose another. */
export const isToBeSent = (match, now) =>
  !match.car.freeAt && (!match.ride.isReservation || isDue(match.ride, match, now));

/** Gives the rides that got no car those cars kept for a reservation that would be back in time. */
function lendKeptCars({ plan, matches, rides, now }) {
  const kept = plan.filter((match) => !match.car.freeAt && !isToBeSent(match, now));
  if (kept.length === 0) return [];
  const keptFor = new Map(kept.map(({ car, ride }) => [car, ride]));
  const served = new Set(plan.map(({ ride }) => ride));
  const mayBorrow = (match) =>
    keptFor.has(match?.car) &&
    !served.has(match.ride) &&
    isToBeSent(match, now) &&
    fitsBefore(keptFor.get(match.car), match, now);
  const loans = matches.map((row) => row.map((match) => (mayBorrow(match) ? match : null)));
  return bestOf(loans, rides, now);
}

/**
 * Pairs waiting rides with cars so that the matches together are worth the most.
 *
 * - `rides` are `{ pickup, createdAt, deadlineAt }`, the oldest first, and then the coming reservations.
 * - `cars` are idle, or on a ride and expected to be free at `freeAt`.
 * - `drives[ride][car]` is `{ metres, seconds }` to the pickup, or null. A busy car's drive starts at
 *   its drop-off.
 *
 * Gives `{ ride, car, drive, pickupSeconds }` for each pair. `isToBeSent` tells which to act on.
 */
export function planRides({ rides, cars, drives, now }) {
  const matches = rides.map((ride, row) =>
    cars.map((car, column) => matchOf({ ride, car, drive: drives[row][column], now })),
  );
  const plan = bestOf(matches, rides, now);
  return [...plan, ...lendKeptCars({ plan, matches, rides, now })];
}
