import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import Joi from 'joi';
import { Op } from 'sequelize';
import { readSettings } from '../../backend/config/config.js';
import { createApiClient } from '../apiClient.js';
import { SIMULATED_DRIVERS } from './accounts.js';
import { simulateDriver } from './simulatedDriver.js';

const STANDS = [
  { start: { lat: 5.8347, lng: -55.1545 }, batteryPercent: 100 },
  { start: { lat: 5.8219, lng: -55.1838 }, batteryPercent: 80 },
  { start: { lat: 5.8464, lng: -55.1377 }, batteryPercent: 60 },
  { start: { lat: 5.8194, lng: -55.203 }, batteryPercent: 15 },
];

export function readFleetSize() {
  const SIMULATED_DRIVERS = Joi.number().integer().min(0).default(STANDS.length);
  return readSettings({ SIMULATED_DRIVERS }).SIMULATED_DRIVERS;
}

/** Puts `size` of the seeded drivers on the road, and gives a function that stops them. */
export async function startSimulatedFleet({ backend: { db, services }, serverUrl, satnav, size }) {
  const phone = SIMULATED_DRIVERS.map((driver) => driver.phone);
  const users = await db.User.findAll({ where: { phone, role: 'driver' }, order: ['phone'] });
  const stopping = new AbortController();

  // Someone who drives in a second tab should get the rides.
  async function standsAside() {
    const userId = { [Op.notIn]: users.map(({ id }) => id) };
    const lastSeenAt = { [Op.gte]: new Date(Date.now() - DRIVER_SILENT_AFTER_MS) };
    return (await db.Driver.count({ where: { userId, lastSeenAt } })) > 0;
  }

  for (const { id } of users.slice(size)) {
    await services.shifts.end(id, { by: 'driver', despiteRide: true });
  }
  const working = users.slice(0, size).map(async (user, index) => {
    const api = createApiClient(serverUrl, await services.sessions.open(user));
    const { signal } = stopping;
    await simulateDriver({
      api,
      satnav,
      standsAside,
      signal,
      ...STANDS[index],
      name: user.firstName,
    });
  });

  return () => {
    stopping.abort();
    return Promise.all(working);
  };
}
