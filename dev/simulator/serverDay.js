import { metresBetween } from '@tyari/common/geo.js';
import { DRIVER_SEARCH_MS, ETA_ROUTED_EVERY_MS } from '@tyari/common/limits.js';
import { addCrowd } from '../../test/support/crowd.js';
import { borrowDatabase } from '../../test/support/database.js';
import { createApiClient, ok } from '../apiClient.js';
import { connect } from '../backend/database.js';
import { startDevBackend } from '../backend/devBackend.js';
import { createSimulatedDriver, PACES } from '../backend/simulatedDriver.js';
import { allowPushes, bookTrip } from '../backend/simulatedRiders.js';
import { createStandingClock } from '../backend/standingClock.js';
import { TICK_MS } from './virtualDay.js';

/** A simulated driver whose car counts its empty and its paid metres. */
function meteredCar({ id, api, clock, satnav, start: { lat, lng } }) {
  const start = { lat, lng };
  const move = createSimulatedDriver({ name: id, api, clock, satnav, start, pace: PACES.real });
  const car = { id, position: start, ride: null, emptyMetres: 0, paidMetres: 0 };
  car.move = async () => {
    const state = await move();
    const meter = state.ride?.status === 'in_progress' ? 'paidMetres' : 'emptyMetres';
    car[meter] += metresBetween(car.position, state.position);
    Object.assign(car, state);
  };
  return car;
}

/** The cars with a step to take. The rest report only as often as ETAs are routed, which saves time. */
async function carsWithAStepDue(cars, database, now) {
  const { rows } = await database.query(`SELECT driver_id FROM rides WHERE status = 'assigned'`);
  const offered = rows.map((row) => row.driver_id);
  return cars.filter(
    ({ id, ride, nextStepAt }) => offered.includes(id) || (ride && nextStepAt <= now),
  );
}

async function outcomeOf({ rider, id }) {
  const { pickup, distanceKm, createdAt, arrivedAt } = (await ok(rider.get(`/rides/${id}`))).ride;
  return {
    pickup,
    tripMetres: distanceKm * 1000,
    waitMs: arrivedAt && new Date(arrivedAt) - new Date(createdAt),
  };
}

/** Like `playDay`, but on the dev server, whose clock it moves. Everyone acts through the public API. */
export async function playDayOnServer({ map, script: { bookings, starts }, fleetSize, onBooking }) {
  const clock = createStandingClock(new Date());
  const { databaseUrl, release } = await borrowDatabase();
  const env = {
    DATABASE_URL: databaseUrl,
    DEV_CLOCK: clock.now().toISOString(),
    SIMULATED_DRIVERS: '0',
    PORT: '0',
    LOG_LEVEL: 'warn',
    REQUESTS_PER_MINUTE: '10000000',
  };
  const { serverUrl, stop } = await startDevBackend({ env, openMap: () => map });
  const database = await connect(databaseUrl);
  const signUp = async (role, count) =>
    (await addCrowd(database, role, count)).map(({ id, token }) => ({
      id,
      api: createApiClient(serverUrl, token),
    }));

  try {
    const riders = await signUp('rider', bookings.length);
    const cars = (await signUp('driver', fleetSize)).map((driver, index) =>
      meteredCar({ ...driver, clock, satnav: map.routeEngine, start: starts[index] }),
    );
    const searchesEndAt = (bookings.at(-1)?.createdAt ?? 0) + DRIVER_SEARCH_MS + 2 * TICK_MS;
    const booked = [];

    for (let now = 0; now <= searchesEndAt || cars.some(({ ride }) => ride); now += TICK_MS) {
      const due =
        now % ETA_ROUTED_EVERY_MS === 0
          ? cars
          : await carsWithAStepDue(cars, database, clock.now());
      await Promise.all(due.map((car) => car.move()));
      while (bookings[booked.length]?.createdAt <= now) {
        const rider = riders[booked.length].api;
        await allowPushes(rider);
        booked.push({ rider, id: (await bookTrip(rider, bookings[booked.length])).id });
        onBooking();
      }
      clock.advance(TICK_MS);
      await ok(createApiClient(serverUrl).post('/dev/clock', { advanceMs: TICK_MS }));
    }
    return { rides: await Promise.all(booked.map(outcomeOf)), cars };
  } finally {
    await Promise.all([stop(), database.end()]);
    await release();
  }
}
