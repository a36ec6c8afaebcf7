import { CITY_CENTRE } from '@tyari/common/city.js';
import { MINUTE } from '@tyari/common/limits.js';
import { flatMetres } from '../../backend/maps/shapes.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isServed = ({ waitMs }) => waitMs !== null;
const metresOut = ({ pickup }) => flatMetres(CITY_CENTRE, pickup);

/** What played days add up to. Shares are of all bookings, and waits are of those served. */
export function figuresOf(days) {
  const [rides, cars] = ['rides', 'cars'].map((part) => days.flatMap((day) => day[part]));
  const waits = rides
    .filter(isServed)
    .map(({ waitMs }) => waitMs / MINUTE)
    .sort((a, b) => a - b);
  const farthestFifth = rides
    .toSorted((a, b) => metresOut(b) - metresOut(a))
    .slice(0, Math.ceil(rides.length / 5));
  const emptyMetres = sum(cars.map((car) => car.emptyMetres));

  return {
    served: waits.length / rides.length,
    withinTenMinutes: waits.filter((minutes) => minutes <= 10).length / rides.length,
    farthestServed: farthestFifth.filter(isServed).length / farthestFifth.length,
    meanWait: sum(waits) / waits.length,
    longWait: waits[Math.floor(waits.length * 0.9)],
    empty: emptyMetres / (emptyMetres + sum(cars.map((car) => car.paidMetres))),
  };
}

const percent = (share) => `${(share * 100).toFixed(1)}%`;
const minutes = (count) => `${count.toFixed(1)} min`;

const COLUMNS = [
  ['Served', ({ served }) => percent(served)],
  ['Within 10 min', ({ withinTenMinutes }) => percent(withinTenMinutes)],
  ['Farthest fifth', ({ farthestServed }) => percent(farthestServed)],
  ['Mean wait', ({ meanWait }) => minutes(meanWait)],
  ['p90 wait', ({ longWait }) => minutes(longWait)],
  ['Empty km', ({ empty }) => percent(empty)],
];

/** Prints a table. Each row is a name and its figures. */
export function printFigures(title, rows) {
  const line = (name, cellOf) =>
    name.padEnd(18) +
    COLUMNS.map((column) => cellOf(column).padStart(column[0].length + 2)).join('');
  console.log(`\n${line(title, ([heading]) => heading)}`);
  for (const [name, figures] of rows) console.log(line(name, ([, format]) => format(figures)));
}
