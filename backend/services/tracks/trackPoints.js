// What can be read from a ride's points. A point is `{ kind, driverId, lat, lng, accuracy, at }`:
// a fix, or a tap under the name of its step. `at` is in milliseconds.
import { decodeRoute } from '@tyari/common/geo.js';
import { AT_PICKUP_WITHIN_METRES, SECOND } from '@tyari/common/limits.js';
import { flatMetres } from '../../maps/shapes.js';

const FASTEST_METRES_PER_SECOND = 35;
const LONGEST_STRAY_RUN = 3;

export const isFix = ({ kind }) => kind === 'fix';
export const isPlaced = ({ lat }) => lat !== null;

const isWithinReach = (from, to) =>
  flatMetres(from, to) <= (FASTEST_METRES_PER_SECOND * (to.at - from.at)) / SECOND;

/** Leaves out the few fixes that leap away faster than a car can, if the next ones are back. */
export function withoutStrays(fixes) {
  const kept = [];
  for (const [index, fix] of fixes.entries()) {
    const last = kept.at(-1);
    const isBack = (next) => isWithinReach(last, next) && !isWithinReach(fix, next);
    const isStray =
      last &&
      !isWithinReach(last, fix) &&
      fixes.slice(index + 1, index + 1 + LONGEST_STRAY_RUN).some(isBack);
    if (!isStray) kept.push(fix);
  }
  return kept;
}

/** Also leaves out a leap so recent that it may yet turn out to be a stray. */
export function confirmedOf(fixes) {
  const kept = withoutStrays(fixes);
  const firstOpen = Math.max(1, kept.length - LONGEST_STRAY_RUN);
  const leap = kept.findLastIndex(
    (fix, index) => index >= firstOpen && !isWithinReach(kept[index - 1], fix),
  );
  return leap < 0 ? kept : kept.slice(0, leap);
}

/** Each end of a trip is two spots: the pin, and where the road comes nearest to it. */
export function endsOf({ pickup, dropoff, routeGeometry }) {
  const route = decodeRoute(routeGeometry);
  const spots = (...points) => points.map(({ lat, lng }) => ({ lat, lng }));
  return { pickup: spots(pickup, route[0]), dropoff: spots(dropoff, route.at(-1)) };
}

export const metresFrom = (point, spots) =>
  Math.min(...spots.map((spot) => flatMetres(point, spot)));

export const isAt = (point, spots) =>
  isPlaced(point) && metresFrom(point, spots) <= AT_PICKUP_WITHIN_METRES;

/**
 * Each driver's part of a ride, as `{ driverId, points, pickup }`. A car that takes over a trip
 * picks the rider up at `rescuePickup`. The ride keeps only the latest of those, so the last
 * position of the car before counts too.
 */
export function legsOf(ride) {
  const legs = [];
  for (const point of ride.points) {
    const before = legs.at(-1);
    if (point.driverId !== before?.driverId) {
      const hadRider = before?.points.some(({ kind }) => kind === 'start');
      const pickup = hadRider
        ? [ride.rescuePickup ?? ride.pickup, ...before.points.filter(isPlaced).slice(-1)]
        : (before ?? endsOf(ride)).pickup;
      legs.push({ driverId: point.driverId, points: [], pickup });
    }
    legs.at(-1).points.push(point);
  }
  return legs;
}

export const hasBeenAtPickup = (ride, driverId) =>
  legsOf(ride).some(
    (leg) => leg.driverId === driverId && leg.points.some((point) => isAt(point, leg.pickup)),
  );
