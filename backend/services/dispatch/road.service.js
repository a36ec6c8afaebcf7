import { flatMetres } from '../../maps/shapes.js';

/** No drive through town averages more than these 40 km/h as the crow flies. */
const TOP_METRES_PER_SECOND = 11;
const FARTHEST_PICKUP_METRES = 50_000;

const scaledBy = (etaScale, drive) =>
  drive && { ...drive, seconds: Math.round(drive.seconds * etaScale) };

/** Trips and pickups by road, with their times scaled as ops have set. */
export function createRoadService({ db, clock, routeEngine, companySettings }) {
  const scaled = async (drive) => scaledBy((await companySettings.current()).etaScale, drive);

  async function drivesToEach(cars, pins) {
    const { etaScale } = await companySettings.current();
    const drives = await routeEngine.drivesToEach(cars, pins);
    return drives.map((row) => row.map((drive) => scaledBy(etaScale, drive)));
  }

  /** Gives a function that guesses a drive without routing. The real one is never shorter or quicker. */
  async function bestCaseGuesser() {
    const { etaScale } = await companySettings.current();
    return (car, pin) => {
      const metres = flatMetres(car, pin);
      if (metres > FARTHEST_PICKUP_METRES) return null;
      return { metres, seconds: (metres / TOP_METRES_PER_SECOND) * etaScale, isGuess: true };
    };
  }

  /** Marks the free cars that report a spot far from any road, until they report another. */
  async function findStrayCars() {
    for (const { driverId, lat, lng, offRoad } of await db.Driver.findFree(clock.now())) {
      if (offRoad || (await routeEngine.route({ lat, lng }, { lat, lng }))) continue;
      const where = { userId: driverId, lastLat: lat, lastLng: lng };
      await db.Driver.update({ offRoad: true }, { where });
    }
  }

  return {
    findStrayCars,
    drivesToEach,
    bestCaseGuesser,
    trip: async (from, to) => scaled(await routeEngine.route(from, to)),
    drive: async (from, to) => scaled((await routeEngine.drivesTo([from], to))[0]),
  };
}
