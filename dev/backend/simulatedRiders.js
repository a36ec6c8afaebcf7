import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@tyari/common/limits.js';
import { randomPoisson } from 'd3-random';
import { createApiClient, ok } from '../apiClient.js';
import { SHAPES, tripEndsIn, tripInventor } from '../simulator/inventedDemand.js';
import { SIMULATED_RIDERS } from './accounts.js';
import { peopleAdder } from './people.js';

/** This much demand comes in at the start, so that there is something to see, and never more at once. */
const LONGEST_BACKLOG_MS = 10 * MINUTE;

/** A rider with no push token is texted instead, and a dev server prints every text. */
export const allowPushes = (rider) =>
  ok(rider.put('/me/device-token', { token: randomUUID(), platform: 'android' }));

export async function bookTrip(rider, trip) {
  const [pickup, dropoff] = [trip.pickup, trip.dropoff].map(({ lat, lng, label }) => ({
    lat,
    lng,
    label,
  }));
  const { quote } = await ok(rider.post('/quotes', { pickup, dropoff }));
  return (await ok(rider.post('/rides', { quoteId: quote.id }))).ride;
}

/** Gives a function that books, through the public API, the invented trips that are due by `clock`. */
export async function createSimulatedRiders({ backend, clock, serverUrl, mapPlaces, perHour }) {
  const { db, services } = backend;
  const tripEnds = tripEndsIn(mapPlaces, await services.areas.active());
  const inventTrip = tripInventor(tripEnds, SHAPES.mixed, Math.random);
  let bookedUntil = -Infinity;
  let turn = 0;

  async function nextRider() {
    const account = SIMULATED_RIDERS[turn++ % SIMULATED_RIDERS.length];
    const user =
      (await db.User.findOne({ where: { phone: account.phone } })) ??
      (await peopleAdder(db, clock.now()).addUser('rider', account));
    const rider = createApiClient(serverUrl, await services.sessions.open(user));
    await allowPushes(rider);
    return rider;
  }

  return async () => {
    const hours = Math.min(clock.now() - bookedUntil, LONGEST_BACKLOG_MS) / HOUR;
    bookedUntil = clock.now();
    for (let due = randomPoisson(perHour * hours)(); due > 0; due--) {
      try {
        await bookTrip(await nextRider(), inventTrip());
      } catch (error) {
        console.log(`A simulated rider could not book. ${error.message}`);
      }
    }
  };
}
