import { CITY_CENTRE } from '@tyari/common/city.js';
import { MINUTE } from '@tyari/common/limits.js';
import { mean, meanBy, sumBy } from 'es-toolkit/math';
import { flatMetres } from '../../backend/maps/shapes.js';

const ON_TIME_MINUTES = 5;

const isServed = ({ waitMs }) => waitMs !== null;
const metresOut = ({ pickup }) => flatMetres(CITY_CENTRE, pickup);

function servedOfTopFifth(rides, measure) {
  const fifth = rides
    .toSorted((a, b) => measure(b) - measure(a))
    .slice(0, Math.ceil(rides.length / 5));
  return fifth.filter(isServed).length / fifth.length;
}

/** What played days add up to. Shares are of all bookings, and waits are of those served. */
export function figuresOf(days) {
  const [rides, cars] = ['rides', 'cars'].map((part) => days.flatMap((day) => day[part]));
  const waits = rides
    .filter(isServed)
    .map(({ waitMs }) => Math.max(0, waitMs) / MINUTE)
    .sort((a, b) => a - b);
  const reserved = rides.filter(({ isReservation }) => isReservation);
  const lateness = reserved.filter(isServed).map(({ waitMs }) => waitMs / MINUTE);
  const emptyMetres = sumBy(cars, (car) => car.emptyMetres);

  return {
    served: waits.length / rides.length,
    withinTenMinutes: waits.filter((minutes) => minutes <= 10).length / rides.length,
    farthestServed: servedOfTopFifth(rides, metresOut),
    longestServed: servedOfTopFifth(rides, ({ tripMetres }) => tripMetres),
    meanWait: mean(waits),
    longWait: waits[Math.floor(waits.length * 0.9)],
    empty: emptyMetres / (emptyMetres + sumBy(cars, (car) => car.paidMetres)),
    onTime: lateness.filter((minutes) => minutes <= ON_TIME_MINUTES).length / reserved.length,
    carWait: meanBy(lateness, (minutes) => Math.max(0, -minutes)),
  };
}

const percent = (share) => `${(share * 100).toFixed(1)}%`;
const minutes = (count) => `${count.toFixed(1)} min`;

const COLUMNS = [
  ['Served', 'served', percent],
  ['Within 10 min', 'withinTenMinutes', percent],
  ['Farthest fifth', 'farthestServed', percent],
  ['Longest fifth', 'longestServed', percent],
  ['Mean wait', 'meanWait', minutes],
  ['p90 wait', 'longWait', minutes],
  ['Empty km', 'empty', percent],
];

/** `servedChange` is against the same days with no one booking ahead. */
export const RESERVATION_COLUMNS = [
  [`Car by ${ON_TIME_MINUTES} min after`, 'onTime', percent],
  ['Car waits', 'carWait', minutes],
  ['All served', 'served', percent],
  ['Change in rides', 'servedChange', percent],
];

function printRow(name, columns, cellOf) {
  const cells = columns.map((column) => cellOf(column).padStart(column[0].length + 2));
  console.log(name.padEnd(18) + cells.join(''));
}

/** Prints a table. Each row is a name and its figures. */
export function printFigures(title, rows, columns = COLUMNS) {
  console.log();
  printRow(title, columns, ([heading]) => heading);
  for (const [name, figures] of rows) {
    printRow(name, columns, ([, key, format]) => format(figures[key]));
  }
}

/** Adds a row to that table, with each figure as a multiple of the baseline's. */
export const printRatios = (name, figures, baseline) =>
  printRow(name, COLUMNS, ([, key]) =>
    baseline[key] > 0 ? `${(figures[key] / baseline[key]).toFixed(3)}×` : '',
  );
