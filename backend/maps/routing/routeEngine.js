import { fromLngLat } from '@tyari/common/geo.js';
import { chunk } from 'es-toolkit/array';
import { flatMetres } from '../shapes.js';
import { unpackLine } from '../packedLines.js';
import { COSTING, OTHER_CARRIAGEWAY_METRES } from './engineConfig.js';
import { createKerbFinder } from './kerbFinder.js';

/** Valhalla's codes for: too far, unconnected regions, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 442];

// Each car adds a tenth of a millisecond to a search, so many are shared out. One of Node's four
// threads is left for other calls.
const SHARED_OUT = { leastCarsEach: 16, mostThreads: 3 };

const locationOf = ({ lat, lng }) => ({ lat, lon: lng });

export const routeRequest = (from, to) => ({
  ...COSTING,
  locations: [from, to].map(locationOf),
  directions_type: 'none',
});

const matrixRequest = (starts, ends) => ({
  ...COSTING,
  sources: starts.map(locationOf),
  targets: ends.map(locationOf),
  verbose: false,
});

const carriagewaysRequest = (fix) => ({
  ...COSTING,
  locations: [
    { ...locationOf(fix), heading: Math.round(fix.heading), radius: OTHER_CARRIAGEWAY_METRES },
  ],
});

const driveOf = (km, seconds) => ({ metres: Math.round(km * 1000), seconds: Math.round(seconds) });

function nullIfNoRoute(error) {
  if (NO_ROUTE_CODES.includes(error.code)) return null;
  throw error;
}

/**
 * The route engine measures trips by road. A pin is `{ lat, lng, label? }`, and is moved to where a
 * car can stop for it. A car is `{ lat, lng, heading }`, and is moved to the road under it. A drive is
 * `{ metres, seconds }`, in whole numbers.
 *
 * - `route(from, to)` resolves to a drive with `points`, its path as a list of `{ lat, lng }`. `to`
 *   is a pin. `from` is a car if it has a `heading`, even a null one, and otherwise a pin.
 * - `drivesTo(cars, pin)` resolves to one drive for each car, in the same order.
 * - `drivesToEach(cars, pins)` resolves to one such list for each pin.
 *
 * A drive is null when an end is too far from a road or no road joins the two. A call rejects only
 * when the engine itself fails. On one map, the same input always gives the same result.
 */
export function createRouteEngine(actor, kerbs, frontagesOf) {
  const { forPin, underCar } = createKerbFinder(kerbs, frontagesOf);

  /** The heading only picks the carriageway: on a two-way street, a car can still turn round. */
  async function placeCar(fix) {
    if (!Number.isFinite(fix.heading)) return underCar(fix);
    const [{ edges }] = await actor.locate(carriagewaysRequest(fix));
    const [onItsSide = fix] = edges
      .map((edge) => ({ lat: edge.correlated_lat, lng: edge.correlated_lon }))
      .sort((a, b) => flatMetres(fix, a) - flatMetres(fix, b));
    return underCar(onItsSide);
  }

  async function legBetween(from, to) {
    const reply = from && to && (await actor.route(routeRequest(from, to)).catch(nullIfNoRoute));
    return reply && reply.trip.legs[0];
  }

  async function driveBetween(from, to) {
    const leg = await legBetween(from, to);
    return leg && driveOf(leg.summary.length, leg.summary.time);
  }

  /** Looks up the drives that one matrix finds, which is quicker than a route for each. */
  async function matrixOf(starts, ends) {
    const reply =
      starts.length * ends.length > 1 &&
      (await actor.matrix(matrixRequest(starts, ends)).catch(nullIfNoRoute));
    if (!reply) return () => null;

    const { distances, durations } = reply.sources_to_targets;
    return (start, end) => {
      const [row, column] = [starts.indexOf(start), ends.indexOf(end)];
      const seconds = durations[row]?.[column] ?? Infinity;
      // For a few short hops, Valhalla's time is below zero and wraps round to 2^64.
      return seconds > Number.MAX_SAFE_INTEGER ? null : driveOf(distances[row][column], seconds);
    };
  }

  async function drivesInOneCall(cars, pins) {
    const [starts, ends] = [await Promise.all(cars.map(placeCar)), pins.map((pin) => forPin(pin))];
    const inMatrix = await matrixOf(starts.filter(Boolean), ends.filter(Boolean));
    const drives = ends.map(() => []);
    for (const [index, end] of ends.entries()) {
      for (const start of starts) {
        drives[index].push(inMatrix(start, end) ?? (await driveBetween(start, end)));
      }
    }
    return drives;
  }

  async function drivesTo(cars, pin) {
    const size = Math.max(
      SHARED_OUT.leastCarsEach,
      Math.ceil(cars.length / SHARED_OUT.mostThreads),
    );
    const shares = await Promise.all(chunk(cars, size).map((some) => drivesInOneCall(some, [pin])));
    return shares.flat(2);
  }

  return {
    async route(from, to) {
      const start = 'heading' in from ? await placeCar(from) : forPin(from);
      const leg = await legBetween(start, forPin(to));
      if (!leg) return null;
      return {
        ...driveOf(leg.summary.length, leg.summary.time),
        points: unpackLine(leg.shape).map(fromLngLat),
      };
    },

    drivesTo,
    drivesToEach: async (cars, pins) =>
      pins.length === 1 ? [await drivesTo(cars, pins[0])] : drivesInOneCall(cars, pins),
  };
}
