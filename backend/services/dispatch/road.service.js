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

  async function nearestOf(cars, point) {
    const { nearest, tried } = await nearestByRoad(routeEngine, cars, point);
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
    pickupSeconds: async (point) => (await nearestOf(await freeCars(), point))?.seconds ?? null,
  };
}
