import { createServices } from '../../src/services/createServices.js';
import { createPretendPhone } from '../pretendPhone.js';
import { createScriptedServer } from './scriptedServer.js';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

export const RIDE = { id: 'ride-1', driverId: 'ravi', fare: '12.06' };
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app's real services on a pretend phone, with Ravi signed in and on shift. */
export async function startRig({ rideStatus } = {}) {
  const server = createScriptedServer();
  const phone = await createPretendPhone(server);
  if (rideStatus) server.moveRide({ ...RIDE, status: rideStatus });

  const call = () => jest.fn(async () => {});
  const platform = {
    ...phone.platform,
    location: {
      current: async () => ({ lat: 5.8, lng: -55.1 }),
      shift: { start: call(), stop: call(), onFixes: (handler) => (rig.deliver = handler) },
    },
    notifications: {
      register: call(),
      ring: call(),
      alert: call(),
      setAlarm: call(),
      clearAlarm: call(),
    },
  };

  const rig = {
    ...platform,
    server,
    read: (selector) => selector(rig.app.store.getState()),

    async restart(appState = 'active') {
      await pass();
      phone.killApp();
      phone.moveApp(appState);
      rig.app = createServices(platform);
      await pass();
    },

    async moveApp(appState) {
      phone.moveApp(appState);
      await pass();
    },

    movePhoneClock: phone.moveClock,

    async signIn(id) {
      await rig.app.session.begin({ token: id, user: { id, role: 'driver' } });
      await pass();
    },
  };

  await rig.restart();
  await rig.signIn('ravi');
  return rig;
}
