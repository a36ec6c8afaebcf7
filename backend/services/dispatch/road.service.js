import { canDoRide, SHORTEST_RIDE } from './eligibility.js';
import { nearestByRoad } from './nearestByRoad.js';

/** Trips and pickups by road, with their times scaled as ops have set. */
export function createRoadService({ db, clock, routeEngine, companySettings }) {
  async function scaled(drive) {
    if (!drive) return null;
    const { etaScale } = await companySettings.current();
    return { ...drive, seconds: Math.round(drive.seconds * etaScale) };
  }

  async function flagOffRoad(tried) {
    for (const { car, drive } of tried) {
      if (car.offRoad === !drive) continue;
      const where = { userId: car.driverId, lastLat: car.lat, lastLng: car.lng };
      await db.Driver.update({ offRoad: !drive }, { where });
    }
  }

  async function nearestOf(cars, ride) {
    const now = clock.now();
    const { etaScale } = await companySettings.current();
    const accepts = (car, { metres, seconds }) =>
      canDoRide({ car, ride, drive: { metres, seconds: Math.round(seconds * etaScale) }, now });
    const able = cars.filter((car) => accepts(car, { metres: 0, seconds: 0 }));
    const { nearest, tried } = await nearestByRoad(routeEngine, able, ride.pickup, accepts);
    // If no car could get there, the fault may be the pickup's.
    if (nearest) await flagOffRoad(tried);
    return scaled(nearest);
  }

  const freeCars = () => db.Driver.findFree(clock.now());

  /** Dispatch routes only the nearest cars, so it would never come across one that is far out. */
  async function findStrayCars() {
    for (const car of await freeCars()) {
      if (!(await routeEngine.route(car, car))) await flagOffRoad([{ car, drive: null }]);
    }
  }

  return {
    findStrayCars,
    freeCars,
    nearestOf,
    trip: async (from, to) => scaled(await routeEngine.route(from, to)),
    drive: async (from, to) => scaled((await routeEngine.drivesTo([from], to))[0]),
    pickupSeconds: async (pickup, trip = SHORTEST_RIDE) =>
      (await nearestOf(await freeCars(), { pickup, ...trip }))?.seconds ?? null,
  };
}
