import { metresBetween } from '@tyari/common/geo.js';

const CARS_PER_ROUTING_CALL = 5;
const MOST_CARS_ROUTED = 40;
const FARTHEST_PICKUP_METRES = 50_000;

/**
 * Finds the car with the shortest drive to a point. No road is shorter than the straight line, so
 * cars are routed in that order until the next one could not win. Gives `nearest`, a drive with its
 * `car` or null, and all that it `tried`.
 */
export async function nearestByRoad(routeEngine, cars, point, accepts = () => true) {
  const untried = cars
    .map((car) => ({ car, straightMetres: metresBetween(car, point) }))
    .sort((a, b) => a.straightMetres - b.straightMetres)
    .slice(0, MOST_CARS_ROUTED);
  const tried = [];
  let nearest = null;

  const couldWin = ({ straightMetres }) =>
    straightMetres < (nearest?.metres ?? FARTHEST_PICKUP_METRES);
  while (untried.length > 0 && couldWin(untried[0])) {
    const batch = untried
      .splice(0, CARS_PER_ROUTING_CALL)
      .filter(couldWin)
      .map(({ car }) => car);
    for (const [index, drive] of (await routeEngine.drivesTo(batch, point)).entries()) {
      const car = batch[index];
      tried.push({ car, drive });
      if (drive && accepts(car, drive) && drive.metres < (nearest?.metres ?? Infinity))
        nearest = { ...drive, car };
    }
  }
  return { nearest, tried };
}
