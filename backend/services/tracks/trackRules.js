// When a ride's track is worth an alert. `npm run bench -- alerts` measures these rules.
import { decodeRoute, fromLngLat, isInsideAreas, toLngLat } from '@tyari/common/geo.js';
import { AT_DESTINATION_WITHIN_METRES, MINUTE, SECOND } from '@tyari/common/limits.js';
import { flatMetres, polygonsOf, rulerAt } from '../../maps/shapes.js';
import { confirmedOf, endsOf, isAt, isFix, isPlaced, legsOf, metresFrom } from './trackPoints.js';

// A sensible route may cut a corner of the service area.
const OUTSIDE_AREA_METRES = 600;
const DETOUR = { extraMetres: 1500, extraShare: 0.4 };
// A standing car's position wanders, which must not count as driving.
const SMALLEST_MOVE_METRES = 100;
const LONG_STOP = { ms: 6 * MINUTE, withinMetres: 100, shareOfFixes: 0.8 };
const FAR_FROM_PICKUP_METRES = 300;
const JUST_BEFORE_TAP = { fixes: 3, ms: 20 * SECOND };

const metresFromLine = (point, line) =>
  flatMetres(point, fromLngLat(rulerAt(point).pointOnLine(line, toLngLat(point)).point));

function leftArea({ trip, route, areas }) {
  const edges = areas.flatMap(({ polygon }) => polygonsOf({ geometry: polygon }).flat());
  const isOutside = (fix) =>
    !isInsideAreas(fix, areas) &&
    [route, ...edges].every((line) => metresFromLine(fix, line) > OUTSIDE_AREA_METRES);
  const first = areas.length > 0 && trip.find(isOutside);
  return first && { since: first.at };
}

/** What was driven, plus a straight line to the destination, is the least that the trip can be. */
function detour({ trip, route, dropoff }) {
  const quotedMetres = rulerAt(dropoff[0]).lineDistance(route);
  const allowedMetres = DETOUR.extraMetres + DETOUR.extraShare * quotedMetres;
  let [from, drivenMetres, since, mostExtra] = [trip[0], 0, null, 0];
  for (const fix of trip) {
    const metres = flatMetres(from, fix);
    if (metres < SMALLEST_MOVE_METRES + fix.accuracy) continue;
    [from, drivenMetres] = [fix, drivenMetres + metres];
    mostExtra = Math.max(mostExtra, drivenMetres + metresFrom(fix, dropoff) - quotedMetres);
    if (mostExtra > allowedMetres) since ??= fix.at;
  }
  return since && { since, metres: Math.round(mostExtra) };
}

/** The latest long stop. Waiting at the destination is none, and has the stuck ride's alert. */
function longStop({ trip, dropoff }) {
  let [stop, last] = [null, 0];
  for (const [first, from] of trip.entries()) {
    while (trip[last]?.at - from.at < LONG_STOP.ms) last++;
    const isNear = (fix) => flatMetres(from, fix) <= LONG_STOP.withinMetres;
    if (!trip[last] || !isNear(trip[last]) || isAt(from, dropoff)) continue;
    const fixes = trip.slice(first, last + 1);
    if (fixes.filter(isNear).length < LONG_STOP.shareOfFixes * fixes.length) continue;
    stop = { since: from.at <= stop?.until ? stop.since : from.at, until: trip[last].at };
  }
  return stop && { since: stop.since, minutes: Math.floor((stop.until - stop.since) / MINUTE) };
}

/** The tap's own position may be a stray, so the fixes just before it have to agree. */
function farTap(points, step, spots, allowedMetres) {
  const index = points.findLastIndex(({ kind }) => kind === step);
  const tap = points[index];
  if (!tap || !isPlaced(tap)) return null;
  const justBefore = points
    .slice(0, index)
    .slice(-JUST_BEFORE_TAP.fixes)
    .filter((point) => isFix(point) && tap.at - point.at <= JUST_BEFORE_TAP.ms);
  const isFar = (point) => metresFrom(point, spots) - point.accuracy > allowedMetres;
  const metres = Math.round(metresFrom(tap, spots));
  return [tap, ...justBefore].every(isFar) && { since: tap.at, metres };
}

// Each check gives the facts of its alert, or nothing if all is well.
const CHECKS = {
  left_area: leftArea,
  detour,
  long_stop: longStop,
  far_arrival: ({ points, pickup }) => farTap(points, 'arrive', pickup, FAR_FROM_PICKUP_METRES),
  far_end: ({ points, dropoff }) => farTap(points, 'end', dropoff, AT_DESTINATION_WITHIN_METRES),
};

/** The fixes with the rider on board. */
function tripOf(points) {
  const start = points.findIndex(({ kind }) => kind === 'start');
  const end = points.findIndex(({ kind }) => kind === 'end');
  if (start < 0) return [];
  const confirmed = new Set(confirmedOf(points.filter(isFix)));
  return points.slice(start, end < 0 ? Infinity : end).filter((point) => confirmed.has(point));
}

/** `{ kind, driverId, since, metres?, minutes? }` for all that is wrong with a ride so far. */
export function findTrackAlerts(ride, areas) {
  const route = decodeRoute(ride.routeGeometry).map(toLngLat);
  const { dropoff } = endsOf(ride);
  return legsOf(ride).flatMap(({ driverId, points, pickup }) => {
    const leg = { points, trip: tripOf(points), pickup, dropoff, route, areas };
    return Object.entries(CHECKS).flatMap(([kind, check]) => {
      const facts = check(leg);
      return facts ? { kind, driverId, ...facts } : [];
    });
  });
}
