import { metresBetween } from '@tyari/common/geo.js';
import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { earlier } from '../utils/clock.js';

const CARS_PER_ROUTING_CALL = 5;
const MOST_CARS_ROUTED = 40;
const FARTHEST_PICKUP_METRES = 50_000;

/** Trips and pickups by road, with their times scaled as ops have set. */
export function createRoadService({ db, clock, routeEngine, operation }) {
  const heardSince = () => earlier(clock.now(), DRIVER_SILENT_AFTER_MS);

  async function scaled(drive) {
    if (!drive) return null;
    const { etaScale } = await operation.current();
    return { ...drive, seconds: Math.round(drive.seconds * etaScale) };
  }

  /** Tells ops which cars could not be routed to a pickup that another car could reach. */
  async function flagOffRoad(tried) {
    for (const { car, drive } of tried) {
      if (car.offRoad === !drive) continue;
      const where = { userId: car.driverId, lastLat: car.lat, lastLng: car.lng };
      await db.Driver.update({ offRoad: !drive }, { where });
    }
  }

  /**
   * The car with the shortest drive to a point. No road is shorter than the straight line, so cars
   * are routed in that order until the next one could not win.
   */
  async function nearestOf(cars, point) {
    const untried = cars
      .map((car) => ({ car, straightMetres: metresBetween(car, point) }))
      .sort((a, b) => a.straightMetres - b.straightMetres)
      .slice(0, MOST_CARS_ROUTED);
    const tried = [];
    let best = null;

    const couldWin = ({ straightMetres }) =>
      straightMetres < (best?.metres ?? FARTHEST_PICKUP_METRES);
    while (untried.length > 0 && couldWin(untried[0])) {
      const batch = untried.splice(0, CARS_PER_ROUTING_CALL).filter(couldWin);
      const drives = await routeEngine.drivesTo(
        batch.map(({ car }) => car),
        point,
      );
      for (const [index, drive] of drives.entries()) {
        const { car } = batch[index];
        tried.push({ car, drive });
        if (drive && drive.metres < (best?.metres ?? Infinity)) best = { ...drive, car };
      }
    }

    if (best) await flagOffRoad(tried);
    return scaled(best);
  }

  const freeCars = () => db.Driver.findFree(heardSince());

  return {
    heardSince,
    freeCars,
    nearestOf,
    trip: async (from, to) => scaled(await routeEngine.route(from, to)),
    drive: async (from, to) => scaled((await routeEngine.drivesTo([from], to))[0]),
    pickupSeconds: async (point) => (await nearestOf(await freeCars(), point))?.seconds ?? null,
  };
}
