import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import { createApp } from '../../src/createApp.js';
import { createServices } from '../../src/services/createServices.js';
import { createPretendPhone } from '../pretendPhone.js';
import { createScriptedBackend, riderNamed } from './scriptedBackend.js';

export const PICKUP = { lat: 5.82, lng: -55.15, label: 'Waterkant' };
export const DROPOFF = { lat: 5.81, lng: -55.2, label: 'Hermitage Mall' };

export const pass = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

/** The whole app on a pretend phone, whose keychain holds Anjali's session. `launch` opens it. */
export async function createRig() {
  const backend = createScriptedBackend();
  const phone = await createPretendPhone(backend);
  const session = { token: 'Anjali', user: riderNamed('Anjali') };
  await phone.platform.secureStorage.set('session', JSON.stringify(session));

  const platform = {
    ...phone.platform,
    Map: jest.fn(({ children }) => children),
    MapMarker: jest.fn(({ children }) => children),
    location: {
      permission: jest.fn(async () => 'granted'),
      current: jest.fn(async () => ({ lat: PICKUP.lat, lng: PICKUP.lng })),
      watch: () => () => {},
    },
    notifications: { register: async () => null, onOpened: jest.fn() },
  };

  let running;
  const rig = {
    ...platform,
    backend,

    /** Starts the app, killing it first if it runs. */
    async launch() {
      running?.unmount();
      phone.killApp();
      rig.app = createServices(platform);
      const App = createApp(rig.app);
      running = render(<App />);
      await pass();
      await pass();
    },

    movePhoneClock: phone.moveClock,

    async moveApp(appState) {
      await act(async () => phone.moveApp(appState));
      await pass();
    },

    car: (changes) => ({
      lat: 5.83,
      lng: -55.15,
      heading: 180,
      etaSeconds: 300,
      recordedAt: new Date(backend.now()).toISOString(),
      ...changes,
    }),

    /** Changes the ride on the server, and tells no one. */
    moveRide(status, changes) {
      backend.ride = {
        id: 'ride-1',
        version: (backend.ride?.version ?? 0) + 1,
        status,
        fare: '12.06',
        distanceKm: '6.40',
        createdAt: '2027-01-15T08:00:00.000Z',
        pickup: PICKUP,
        dropoff: DROPOFF,
        routeGeometry: encodeRoute([PICKUP, DROPOFF]),
        driverId: 'ravi',
        driver: { fullName: 'Ravi Kensmil' },
        vehicle: { model: 'BYD Dolphin', plate: 'PE 1001', colour: 'White' },
        car: rig.car(),
        ...changes,
      };
      return backend.ride;
    },

    async tapPush(data) {
      act(() => platform.notifications.onOpened.mock.lastCall[0](data));
      await pass();
    },

    async hear(message) {
      act(() => backend.tell(message));
      await pass();
    },
  };
  return rig;
}

// Driver mode has tests of its own.
jest.mock('../../src/navigation/DriverNavigator.js', () => ({}));
jest.mock('../../src/services/driver/createDriverServices.js', () => ({
  createDriverServices() {},
}));
