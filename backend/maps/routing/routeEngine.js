import { fromLngLat } from '@tyari/common/geo.js';
import { unpackLine } from '../packedLines.js';
import { COSTING } from './engineConfig.js';
import { createKerbFinder } from './kerbFinder.js';

/** Valhalla's codes for: too far, unconnected regions, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 442];

const locationOf = ({ lat, lng }) => ({ lat, lon: lng });

export const routeRequest = (from, to) => ({
  ...COSTING,
  locations: [from, to].map(locationOf),
  directions_type: 'none',
});

const matrixRequest = (origins, target) => ({
  ...COSTING,
  sources: origins.map(locationOf),
  targets: [locationOf(target)],
});

const driveOf = (km, seconds) => ({ metres: Math.round(km * 1000), seconds: Math.round(seconds) });

function nullIfNoRoute(error) {
  if (NO_ROUTE_CODES.includes(error.code)) return null;
  throw error;
}

export function createRouteEngine(actor, kerbs) {
  const { forPin, underCar } = createKerbFinder(kerbs);

  async function legBetween(from, to) {
    const reply = from && to && (await actor.route(routeRequest(from, to)).catch(nullIfNoRoute));
    return reply && reply.trip.legs[0];
  }

  async function driveBetween(from, to) {
    const leg = await legBetween(from, to);
    return leg && driveOf(leg.summary.length, leg.summary.time);
  }

  /** The drives that one matrix finds, by their start. It is quicker than a route for each. */
  async function drivesInOneGo(starts, end) {
    const reply =
      end &&
      starts.length > 1 &&
      (await actor.matrix(matrixRequest(starts, end)).catch(nullIfNoRoute));
    const cells = reply ? reply.sources_to_targets.flat().filter(({ time }) => time !== null) : [];
    return new Map(
      cells.map((cell) => [starts[cell.from_index], driveOf(cell.distance, cell.time)]),
    );
  }

  return {
    async route(from, to) {
      const leg = await legBetween(forPin(from), forPin(to));
      if (!leg) return null;
      return {
        ...driveOf(leg.summary.length, leg.summary.time),
        points: unpackLine(leg.shape).map(fromLngLat),
      };
    },

    async drivesTo(origins, target) {
      const [starts, end] = [origins.map(underCar), forPin(target)];
      const drives = await drivesInOneGo(starts.filter(Boolean), end);
      return Promise.all(starts.map((start) => drives.get(start) ?? driveBetween(start, end)));
    },
  };
}
