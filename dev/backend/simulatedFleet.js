import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { LANDMARKS } from '../../backend/data/landmarks.js';
import { earlier } from '../../backend/utils/clock.js';
import { createApiClient } from '../apiClient.js';
import { RESERVE_DRIVERS, SIMULATED_DRIVERS } from './accounts.js';
import { peopleAdder } from './people.js';
import { createSimulatedDriver } from './simulatedDriver.js';

export const FLEET = [...SIMULATED_DRIVERS, ...RESERVE_DRIVERS];

const STARTS = [
  { start: { lat: 5.8347, lng: -55.1545 }, batteryPercent: 100 },
  { start: { lat: 5.8219, lng: -55.1838 }, batteryPercent: 80 },
  { start: { lat: 5.8464, lng: -55.1377 }, batteryPercent: 60 },
  { start: { lat: 5.8194, lng: -55.203 }, batteryPercent: 15 },
  ...LANDMARKS.map(({ lat, lng }) => ({ start: { lat, lng }, batteryPercent: 100 })),
];

/** Gives a function that makes `size` simulated drivers each do what is due by `clock`. */
export async function createSimulatedFleet({ backend, clock, serverUrl, satnav, size, pace }) {
  const { db, services } = backend;
  const users = [];
  const sentHome = [];

  // Someone who drives in a second tab should get the rides.
  async function standsAside() {
    const userId = { [Op.notIn]: [...users, ...sentHome].map(({ id }) => id) };
    const lastSeenAt = { [Op.gte]: earlier(clock.now(), DRIVER_SILENT_AFTER_MS) };
    return (await db.Driver.count({ where: { userId, lastSeenAt } })) > 0;
  }

  for (const [index, account] of FLEET.entries()) {
    const user = await db.User.findOne({ where: { phone: account.phone } });
    if (index < size) users.push(user ?? (await peopleAdder(db, clock.now()).addDriver(account)));
    else if (user?.role === 'driver') sentHome.push(user);
  }
  for (const { id } of sentHome) {
    await services.shifts.end(id, { by: 'driver' }).catch((error) => {
      // Like a driver whose phone has died, they keep the ride until ops close it.
      if (error.code !== 'ride_in_progress') throw error;
    });
  }
  const moves = await Promise.all(
    users.map(async (user, index) => {
      const api = createApiClient(serverUrl, await services.sessions.open(user));
      const driver = { name: user.firstName, api, ...STARTS[index] };
      return createSimulatedDriver({ ...driver, clock, satnav, pace, standsAside });
    }),
  );

  return () => Promise.all(moves.map((move) => move()));
}
