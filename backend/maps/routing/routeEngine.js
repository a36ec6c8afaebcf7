import { fromLngLat } from '@tyari/common/geo.js';
import { unpackLine } from '../packedLines.js';
import { COSTING } from './engineConfig.js';
import { createKerbFinder } from './kerbFinder.js';

/** Valhalla's codes for: too far, unconnected regions, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 442];

export const routeRequest = (from, to) => ({
  ...COSTING,
  locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
  directions_type: 'none',
});

const totalsOf = ({ summary }) => ({
  metres: Math.round(summary.length * 1000),
  seconds: Math.round(summary.time),
});

export function createRouteEngine(actor, kerbs) {
  const { forPin, underCar } = createKerbFinder(kerbs);

  async function legBetween(from, to) {
    if (!from || !to) return null;
    try {
      const { trip } = await actor.route(routeRequest(from, to));
      return trip.legs[0];
    } catch (error) {
      if (NO_ROUTE_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  return {
    async route(from, to) {
      const leg = await legBetween(forPin(from), forPin(to));
      return leg && { ...totalsOf(leg), points: unpackLine(leg.shape).map(fromLngLat) };
    },

    drivesTo(origins, target) {
      const kerb = forPin(target);
      return Promise.all(
        origins.map(async (origin) => {
          const leg = await legBetween(underCar(origin), kerb);
          return leg && totalsOf(leg);
        }),
      );
    },
  };
}
