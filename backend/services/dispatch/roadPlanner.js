import { MINUTE } from '@tyari/common/limits.js';
import { LRUCache } from 'lru-cache';
import { flatMetres } from '../../maps/shapes.js';
import { roughDrive } from './agreedTime.js';
import { planRides } from './planner.js';

/** The quickest car is nearly always among these, and its time rules most others out. */
const FIRST_CARS_ROUTED = 8;

/** Long enough for a rider to confirm a quote, and too short for traffic to change. */
const DRIVES_KEPT = { ms: MINUTE, pickups: 1000 };

const keyOf = ({ lat, lng, label }) => `${lat} ${lng} ${label}`;
const hasMoved = (car, before) => car.heading !== before.heading || flatMetres(car, before) > 1;

/** The columns of a ride's nearest unrouted cars that could still beat every routed idle one. */
function rivalsIn(drives, cars, count) {
  const routed = drives.filter((drive, column) => drive && !drive.isGuess && !cars[column].freeAt);
  const toBeat = Math.min(...routed.map(({ seconds }) => seconds));
  return [...drives.keys()]
    .filter((column) => drives[column]?.isGuess && drives[column].seconds < toBeat)
    .sort((a, b) => drives[a].seconds - drives[b].seconds)
    .slice(0, count);
}

/**
 * Runs the planner without routing every pair. It starts from guesses that no real drive beats, routes
 * the cars that the plan picks, and plans again. Once a plan rests on no guess, routing the rest could
 * not improve it. Later plans reuse the drives, so a booking mostly needs only those of its quote.
 */
export function createRoadPlanner(roads) {
  const routedByPickup = new LRUCache({ max: DRIVES_KEPT.pickups });

  /** A map from a driver to `{ from, drive }`. */
  function routedTo(pickup, now) {
    const key = keyOf(pickup);
    const isFresh = now - routedByPickup.get(key)?.since < DRIVES_KEPT.ms;
    if (!isFresh) routedByPickup.set(key, { since: now, routed: new Map() });
    return routedByPickup.get(key).routed;
  }

  async function knownOrGuessedDrives({ rides, cars, now }) {
    const guessDrive = await roads.bestCaseGuesser();
    return rides.map(({ pickup, isNotRouted }) => {
      if (isNotRouted) return cars.map((car) => roughDrive(car, pickup));
      const routed = routedTo(pickup, now);
      return cars.map((car) => {
        const known = routed.get(car.driverId);
        return known && !hasMoved(car, known.from) ? known.drive : guessDrive(car, pickup);
      });
    });
  }

  /** One search from a car reaches every pickup, so each car is routed to all that lack it. */
  async function routeColumns({ rides, cars, drives, now }, columns) {
    const rows = [...rides.keys()].filter((row) => columns.some((at) => drives[row][at]?.isGuess));
    const routed = await roads.drivesToEach(
      columns.map((column) => cars[column]),
      rows.map((row) => rides[row].pickup),
    );
    rows.forEach((row, i) => {
      const kept = routedTo(rides[row].pickup, now);
      columns.forEach((column, j) => {
        const { driverId, lat, lng, heading } = cars[column];
        drives[row][column] = routed[i][j];
        kept.set(driverId, { from: { lat, lng, heading }, drive: routed[i][j] });
      });
    });
  }

  async function plan({ rides, cars, now }) {
    const drives = await knownOrGuessedDrives({ rides, cars, now });
    for (let count = FIRST_CARS_ROUTED; ; count = Infinity) {
      const matches = planRides({ rides, cars, drives, now });
      const columns = matches
        .filter(({ drive }) => drive.isGuess)
        .flatMap(({ ride, drive }) => {
          const row = drives[rides.indexOf(ride)];
          return [row.indexOf(drive), ...rivalsIn(row, cars, count)];
        });
      if (columns.length === 0) return matches;
      await routeColumns({ rides, cars, drives, now }, [...new Set(columns)]);
    }
  }

  return { plan, forgetDrivesTo: (pickup) => routedByPickup.delete(keyOf(pickup)) };
}
