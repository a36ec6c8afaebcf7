import { roughDrive } from './agreedTime.js';
import { planRides } from './planner.js';

const FIRST_CARS_ROUTED = 5;

const rideKey = ({ id, pickup }) => `${id} ${pickup.lat} ${pickup.lng}`;
const carKey = ({ lat, lng, heading }) => `${lat} ${lng} ${heading}`;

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
 * Gives `plan({ rides, cars, now })`, which runs the planner without routing every pair. It starts
 * from guesses that no real drive beats, routes the cars that the plan picks, and plans again. Once
 * a plan rests on no guess, routing the rest could not improve it. The next call reuses the drives.
 */
export function createRoadPlanner(roads) {
  let last = { rideKeys: [], carKeys: [], drives: [] };

  async function knownOrGuessedDrives(rides, cars) {
    const guessDrive = await roads.bestCaseGuesser();
    const [rideKeys, carKeys] = [rides.map(rideKey), cars.map(carKey)];
    const lastColumns = new Map(last.carKeys.map((key, column) => [key, column]));
    const drives = rides.map(({ pickup, isNotRouted }, row) => {
      if (isNotRouted) return cars.map((car) => roughDrive(car, pickup));
      const lastRow = last.drives[last.rideKeys.indexOf(rideKeys[row])];
      return cars.map((car, column) => {
        const known = lastRow?.[lastColumns.get(carKeys[column])];
        return known === undefined ? guessDrive(car, pickup) : known;
      });
    });
    last = { rideKeys, carKeys, drives };
    return drives;
  }

  /** One search from a car reaches every pickup, so each car is routed to all that lack it. */
  async function routeColumns({ rides, cars, drives }, columns) {
    const rows = [...rides.keys()].filter((row) => columns.some((at) => drives[row][at]?.isGuess));
    const routed = await roads.drivesToEach(
      columns.map((column) => cars[column]),
      rows.map((row) => rides[row].pickup),
    );
    rows.forEach((row, i) => columns.forEach((column, j) => (drives[row][column] = routed[i][j])));
  }

  return async function plan({ rides, cars, now }) {
    const drives = await knownOrGuessedDrives(rides, cars);
    // The count doubles, so a pickup that no car can reach takes few rounds.
    for (let count = FIRST_CARS_ROUTED; ; count *= 2) {
      const matches = planRides({ rides, cars, drives, now });
      const columns = matches
        .filter(({ drive }) => drive.isGuess)
        .flatMap(({ ride, drive }) => {
          const row = drives[rides.indexOf(ride)];
          return [row.indexOf(drive), ...rivalsIn(row, cars, count)];
        });
      if (columns.length === 0) return matches;
      await routeColumns({ rides, cars, drives }, [...new Set(columns)]);
    }
  };
}
