import { encodeRoute, metresBetween } from '@tyari/common/geo.js';
import { QUOTE_LIFE_MS, SHORTEST_TRIP_METRES } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { isServed } from '../company/area.service.js';
import { fareFor } from '../money/fare.js';

function checkLongEnough(metres) {
  if (metres < SHORTEST_TRIP_METRES)
    throw new Refusal('too_close', { metres: SHORTEST_TRIP_METRES });
}

export function createQuoteService({ db, clock, areas, roads, pickupTimes, availability }) {
  async function create(riderId, { pickup, dropoff, pickupAt }) {
    if (pickupAt) availability.checkRange(pickupAt);
    if (!isServed({ pickup, dropoff }, await areas.active())) {
      throw new Refusal('outside_service_area');
    }
    checkLongEnough(metresBetween(pickup, dropoff));

    const routing = roads.trip(pickup, dropoff, pickupAt);
    const [trip, pickupSeconds] = await Promise.all([
      routing,
      pickupAt ? null : pickupTimes.estimate(riderId, pickup, routing),
    ]);
    if (!trip) throw new Refusal('no_route');
    if (pickupAt) await availability.checkSlot({ riderId, pickupAt, tripSeconds: trip.seconds });
    // Pins that lie far apart can still share the spot where a car stops.
    checkLongEnough(trip.metres);

    const quote = await db.Quote.add({
      riderId,
      pickup,
      dropoff,
      ...fareFor(trip.metres),
      routeGeometry: encodeRoute(trip.points),
      tripSeconds: trip.seconds,
      pickupAt: pickupAt ?? null,
      expiresAt: later(clock.now(), QUOTE_LIFE_MS),
    });
    return { ...quote, pickupSeconds };
  }

  return { create };
}
