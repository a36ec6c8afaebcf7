import { flatMetres } from '../../maps/shapes.js';
import { paced } from '../../utils/paced.js';

const FARTHEST_PICKUP_METRES = 50_000;

const timed = (timer, drive, from, to) =>
  drive && { ...drive, seconds: timer.secondsOf({ ...drive, from, to }) };

/** Trips and pickups by road, with the engine's times corrected by what the fleet has driven. */
export function createRoadService({ db, clock, routeEngine, driveTimes }) {
  /** It starts now, unless `startsAt` is given. */
  async function trip(from, to, startsAt) {
    const [timer, route] = await Promise.all([
      driveTimes.timer(startsAt ?? clock.now()),
      routeEngine.route(from, to),
    ]);
    return timed(timer, route, from, to);
  }

  async function drive(car, pin) {
    const [timer, [found]] = await Promise.all([
      driveTimes.timer(),
      routeEngine.drivesTo([car], pin),
    ]);
    return timed(timer, found, car, pin);
  }

  async function drivesToEach(cars, pins) {
    const [timer, rows] = await Promise.all([
      driveTimes.timer(),
      routeEngine.drivesToEach(cars, pins),
    ]);
    return pins.map((pin, row) =>
      cars.map((car, column) => timed(timer, rows[row][column], car, pin)),
    );
  }

  /** Gives a function that guesses a drive without routing. The real one is never shorter or quicker. */
  async function bestCaseGuesser() {
    const { leastSeconds } = await driveTimes.timer();
    return (car, pin) => {
      const metres = flatMetres(car, pin);
      if (metres > FARTHEST_PICKUP_METRES) return null;
      return { metres, seconds: leastSeconds(metres), isGuess: true };
    };
  }

  /** Marks the free cars that report a spot far from any road, until they report another. */
  async function findStrayCars() {
    const cars = await db.Driver.readFree(clock.now());
    for await (const { driverId, lat, lng, offRoad } of paced(cars)) {
      if (offRoad || (await routeEngine.route({ lat, lng }, { lat, lng }))) continue;
      const where = { userId: driverId, lastLat: lat, lastLng: lng };
      await db.Driver.update({ offRoad: true }, { where });
    }
  }

  return { findStrayCars, drivesToEach, bestCaseGuesser, trip, drive };
}
