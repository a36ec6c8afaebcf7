import { CITY_CENTRE } from '@tyari/common/city.js';
import { SECOND } from '@tyari/common/limits.js';
import { munkres } from 'munkres';
import { flatMetres } from '../../maps/shapes.js';
import { canDoRide } from './eligibility.js';

/** When a car will be free is a guess. It has to win by this much, and is overdue once this late. */
const FINISH_MARGIN_SECONDS = 60;

/**
 * Each such wait halves what a match is worth. So one near and one far pickup beat two middling
 * ones, and in a rush the cars spend their time carrying riders.
 */
const HALF_WORTH_SECONDS = 240;
/** Few cars come free on the outskirts. Without a head start, riders there would always lose. */
const HEAD_START = { secondsPerKm: 60, mostSeconds: 600 };
/** A rider whose car broke down on the way goes before those who have yet to set out. */
const STRANDED_HEAD_START_SECONDS = 1800;

function headStartOf({ pickup, isStranded }) {
  if (isStranded) return STRANDED_HEAD_START_SECONDS;
  const kmOut = flatMetres(CITY_CENTRE, pickup) / 1000;
  return Math.min(kmOut * HEAD_START.secondsPerKm, HEAD_START.mostSeconds);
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
function worthOf({ car, pickupSeconds }, headStartSeconds) {
  const seconds = pickupSeconds + (car.freeAt ? FINISH_MARGIN_SECONDS : 0) - headStartSeconds;
  return 0.5 ** (seconds / HALF_WORTH_SECONDS);
}

/**
 * Pairs waiting rides with cars so that the matches together are worth the most.
 *
 * - `rides` are `{ pickup, deadlineAt }`, the longest waiting first.
 * - `cars` are idle, or finishing a trip and expected to be free at `freeAt`.
 * - `drives[ride][car]` is `{ metres, seconds }` to the pickup, or null. A finishing car's drive
 *   starts at its drop-off.
 *
 * Gives `{ ride, car, drive, pickupSeconds }` for each pair. An idle car is to be sent now. A
 * finishing car is only waited for, and the next plan may choose otherwise.
 */
export function planRides({ rides, cars, drives, now }) {
  const matches = rides.map((ride, row) =>
    cars.map((car, column) => matchOf({ ride, car, drive: drives[row][column], now })),
  );
  const costs = rides.map((ride, row) => {
    // A second for each place in the queue settles ties for the older ride.
    const headStartSeconds = headStartOf(ride) - row;
    return matches[row].map((match) => (match ? -worthOf(match, headStartSeconds) : 0));
  });
  return munkres(costs)
    .map(([row, column]) => matches[row][column])
    .filter(Boolean);
}
