import { toLngLat } from '@tyari/common/geo.js';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { rulerAt } from '../../maps/shapes.js';

export const ADVISE_EVERY_MS = 15 * SECOND;
/** A car that is free within about the time of a move already covers its drop-off. */
export const COVERS_WITHIN_MS = 6 * MINUTE;

const LONGEST_MOVE_SECONDS = 600;
/** What a move has to take off the car's next pickup: a share of its own length, and a bit more. */
const MOVE_MUST_SAVE = { share: 0.5, seconds: 5 };
/** Other cars get rides meanwhile: the odds that each of a zone's three nearest is the best left. */
const ODDS_STILL_FREE = { first: 0.4, second: 0.3, third: 0.3 };

/** Gives a function from a point to the index of the spot nearest to it. */
export function nearestFinder(spots) {
  const positions = spots.map(toLngLat);
  return (point) => {
    const [ruler, from] = [rulerAt(point), toLngLat(point)];
    const metres = positions.map((position) => ruler.distance(from, position));
    return metres.indexOf(Math.min(...metres));
  };
}

/** A zone's `share`, and the seconds to it of the three nearest cars, given the zones they are in. */
function coverOf({ share }, to, carZones) {
  const cover = { share, first: Infinity, second: Infinity, third: Infinity };
  for (const { secondsTo } of carZones) {
    cover.third = Math.min(cover.third, Math.max(cover.second, secondsTo[to]));
    cover.second = Math.min(cover.second, Math.max(cover.first, secondsTo[to]));
    cover.first = Math.min(cover.first, secondsTo[to]);
  }
  return cover;
}

/** The seconds to the next booking that can be expected with one more car waiting in a zone. */
const expectedDrive = ({ secondsTo }, covers) =>
  covers.reduce((total, { share, first, second, third }, to) => {
    const seconds =
      ODDS_STILL_FREE.first * Math.min(first, secondsTo[to]) +
      ODDS_STILL_FREE.second * Math.min(second, secondsTo[to]) +
      ODDS_STILL_FREE.third * Math.min(third, secondsTo[to]);
    return total + share * seconds;
  }, 0);

function bestZoneFrom(here, otherCarZones, zones) {
  const covers = zones.map((zone, to) => coverOf(zone, to, otherCarZones));
  const ifStaying = expectedDrive(here, covers);
  let best = { zone: here, profit: 0 };
  for (const [to, zone] of zones.entries()) {
    const moveSeconds = here.secondsTo[to];
    if (!zone.stand || moveSeconds > LONGEST_MOVE_SECONDS) continue;
    // Every booking gains until this car gets one, which is about as many as there are cars.
    const saved = (ifStaying - expectedDrive(zone, covers)) * (otherCarZones.length + 1);
    const profit = saved - MOVE_MUST_SAVE.share * moveSeconds - MOVE_MUST_SAVE.seconds;
    if (profit > best.profit) best = { zone, profit };
  }
  return best.zone;
}

/**
 * Spreads idle cars over the zones, each a `{ spot, share, stand?, secondsTo }` with the drive to
 * every zone. A finishing car counts at its drop-off, and a car with a `waitAt` counts as being there.
 *
 * Yields `{ car, place }` for each other car, where `place` is null if no move is worth its
 * kilometres. It goes car by car, so that a server can answer requests in between.
 */
export function* planMoves({ cars, zones }) {
  if (zones.length === 0) return;
  const nearestTo = nearestFinder(zones.map(({ spot }) => spot));
  const carZones = cars.map((car) => zones[nearestTo(car.waitAt ?? car)]);
  for (const [index, car] of cars.entries()) {
    if (car.freeAt || car.waitAt) continue;
    const here = carZones[index];
    const best = bestZoneFrom(here, carZones.toSpliced(index, 1), zones);
    carZones[index] = best;
    yield { car, place: best === here ? null : best.stand };
  }
}
