import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { earlier } from '../../backend/utils/clock.js';
import { createApiClient } from '../apiClient.js';
import { SIMULATED_DRIVERS } from './accounts.js';
import { createSimulatedDriver } from './simulatedDriver.js';

const STANDS = [
  { start: { lat: 5.8347, lng: -55.1545 }, batteryPercent: 100 },
  { start: { lat: 5.8219, lng: -55.1838 }, batteryPercent: 80 },
  { start: { lat: 5.8464, lng: -55.1377 }, batteryPercent: 60 },
  { start: { lat: 5.8194, lng: -55.203 }, batteryPercent: 15 },
];

/** Gives a function that makes `size` of the seeded drivers each do what is due by `clock`. */
export async function createSimulatedFleet({ backend, clock, serverUrl, satnav, size }) {
  const { db, services } = backend;
  const phone = SIMULATED_DRIVERS.map((driver) => driver.phone);
  const users = await db.User.findAll({ where: { phone, role: 'driver' }, order: ['phone'] });

  // Someone who drives in a second tab should get the rides.
  async function standsAside() {
    const userId = { [Op.notIn]: users.map(({ id }) => id) };
    const lastSeenAt = { [Op.gte]: earlier(clock.now(), DRIVER_SILENT_AFTER_MS) };
    return (await db.Driver.count({ where: { userId, lastSeenAt } })) > 0;
  }

  for (const { id } of users.slice(size)) {
    await services.shifts.end(id, { by: 'driver', despiteRide: true });
  }
  const moves = await Promise.all(
    users.slice(0, size).map(async (user, index) => {
      const api = createApiClient(serverUrl, await services.sessions.open(user));
      const name = user.firstName;
      return createSimulatedDriver({ name, api, clock, satnav, standsAside, ...STANDS[index] });
    }),
  );

  return () => Promise.all(moves.map((move) => move()));
}
