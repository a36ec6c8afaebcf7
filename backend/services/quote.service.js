import { encodeRoute, metresBetween } from '@tyari/common/geo.js';
import { QUOTE_LIFE_MS, SHORTEST_TRIP_METRES } from '@tyari/common/limits.js';
import { later } from '../utils/clock.js';
import { Refusal } from '../utils/refusal.js';
import { fareFor } from './fare.js';
import { isServed } from './operation.service.js';

export function createQuoteService({ db, clock, operation, roads }) {
  async function create(riderId, { pickup, dropoff }) {
    const { areas } = await operation.current();
    if (!isServed({ pickup, dropoff }, areas)) throw new Refusal('outside_service_area');
    if (metresBetween(pickup, dropoff) < SHORTEST_TRIP_METRES) {
      throw new Refusal('too_close', { metres: SHORTEST_TRIP_METRES });
    }

    const [trip, pickupSeconds] = await Promise.all([
      roads.trip(pickup, dropoff),
      roads.pickupSeconds(pickup),
    ]);
    if (!trip) throw new Refusal('no_route');

    const quote = await db.Quote.insert({
      riderId,
      pickup,
      dropoff,
      ...fareFor(trip.metres),
      routeGeometry: encodeRoute(trip.points),
      tripSeconds: trip.seconds,
      expiresAt: later(clock.now(), QUOTE_LIFE_MS),
    });
    return { ...quote, pickupSeconds };
  }

  return { create };
}
