import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { flatMetres } from '../../maps/shapes.js';

export const ADVISE_EVERY_MS = 15 * SECOND;
/** A car that is free within about the time of a move already covers its drop-off. */
export const COVERS_WITHIN_MS = 6 * MINUTE;

const REACHED_WITHIN_METRES = 300;
const LONGEST_MOVE_SECONDS = 600;
/**
 * The share that a move has to take off the car's next pickup, so that a small fleet does not drive
 * about all day. A longer pickup counts as `ofMostSeconds`, or no car would leave the edge of town.
 */
const MOVE_MUST_SAVE = { share: 0.02, sharePerMinute: 0.075, ofMostSeconds: 540 };
/** Some bookings come while the car is on its way, so this much of the move is added to its drives. */
const SHARE_OF_MOVE_LEFT = 0.1;
/** Other cars get rides meanwhile: the odds that each of a zone's three nearest is the best left. */
const ODDS_STILL_FREE = { first: 0.5, second: 0.3, third: 0.2 };

export const hasReached = (car, place) => flatMetres(car, place) <= REACHED_WITHIN_METRES;

/** A zone's `share`, and the seconds to it of the three nearest cars. */
function coverOf({ share }, to, cars) {
  const cover = { share, first: Infinity, second: Infinity, third: Infinity };
  for (const { secondsTo } of cars) {
    if (secondsTo[to] >= cover.third) continue;
    cover.third = Math.max(cover.second, secondsTo[to]);
    cover.second = Math.min(cover.second, Math.max(cover.first, secondsTo[to]));
    cover.first = Math.min(cover.first, secondsTo[to]);
  }
  return cover;
}

/** The seconds to the next booking that can be expected with one more car at a place. */
const expectedDrive = ({ secondsTo }, covers, delaySeconds = 0) =>
  covers.reduce((total, { share, first, second, third }, to) => {
    const own = secondsTo[to] + delaySeconds;
    const seconds =
      ODDS_STILL_FREE.first * Math.min(first, own) +
      ODDS_STILL_FREE.second * Math.min(second, own) +
      ODDS_STILL_FREE.third * Math.min(third, own);
    return total + share * seconds;
  }, 0);

function secondsToSave(moveSeconds, pickupSeconds) {
  const { share, sharePerMinute, ofMostSeconds } = MOVE_MUST_SAVE;
  return (share + (sharePerMinute * moveSeconds) / 60) * Math.min(pickupSeconds, ofMostSeconds);
}

function bestZoneFor(car, otherCars, zones) {
  const covers = zones.map((zone, to) => coverOf(zone, to, otherCars));
  const ifStaying = expectedDrive(car, covers);
  let best = { zone: null, profit: 0 };
  for (const [to, zone] of zones.entries()) {
    const moveSeconds = car.secondsTo[to];
    if (!zone.stand || moveSeconds > LONGEST_MOVE_SECONDS || hasReached(car, zone.stand)) continue;
    const ifMoving = expectedDrive(zone, covers, moveSeconds * SHARE_OF_MOVE_LEFT);
    // Every booking gains until this car gets one, which is about as many as there are cars.
    const saved = (ifStaying - ifMoving) * (otherCars.length + 1);
    const profit = saved - secondsToSave(moveSeconds, ifStaying);
    if (profit > best.profit) best = { zone, profit };
  }
  return best.zone;
}

/**
 * Spreads idle cars over the zones, each a `{ share, stand? }`. Both cars and zones have `secondsTo`:
 * their drive to every zone. A finishing car's starts at its drop-off, and that of a car with a
 * `waitAt` starts there.
 *
 * Yields `{ car, place }` for each other car, where `place` is null if no move is worth its
 * kilometres. It goes car by car, so that a server can answer requests in between.
 */
export function* planMoves({ cars, zones }) {
  const placed = [...cars];
  for (const [index, car] of cars.entries()) {
    if (car.freeAt || car.waitAt) continue;
    const zone = bestZoneFor(car, placed.toSpliced(index, 1), zones);
    placed[index] = zone ?? car;
    yield { car, place: zone?.stand ?? null };
  }
}
