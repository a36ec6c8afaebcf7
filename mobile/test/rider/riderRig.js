import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import axios from 'axios';
import { AppState } from 'react-native';
import { createApp } from '../../src/createApp.js';
import { createServices } from '../../src/services/createServices.js';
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
  jest.useFakeTimers({ now: 1.8e12 });
  await AsyncStorage.clear();
  const backend = createScriptedBackend();
  axios.defaults.adapter = backend.adapter;
  globalThis.WebSocket = backend.WebSocket;

  const keychain = new Map([
    ['session', JSON.stringify({ token: 'Anjali', user: riderNamed('Anjali') })],
  ]);
  const appStateListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  const platform = {
    serverUrl: 'http://127.0.0.1',
    Map: jest.fn(({ children }) => children),
    MapMarker: jest.fn(({ children }) => children),
    secureStorage: {
      get: jest.fn(async (key) => keychain.get(key) ?? null),
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.delete(key),
    },
    location: {
      permission: async () => 'granted',
      current: jest.fn(async () => ({ lat: PICKUP.lat, lng: PICKUP.lng })),
      watch: () => () => {},
    },
    notifications: { register: async () => null, onOpened: jest.fn() },
    crashReporter: { report: jest.fn() },
  };

  let running;
  const rig = {
    ...platform,
    backend,

    /** Starts the app, killing it first if it runs. Only the keychain and the storage survive. */
    async launch() {
      running?.unmount();
      // Clearing the timers also winds the clock back.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      appStateListeners.clear();
      rig.app = createServices(platform);
      const App = createApp(rig.app);
      running = render(<App />);
      await pass();
      await pass();
    },

    setPhoneClockAhead(ms) {
      backend.phoneAheadMs = ms;
      jest.setSystemTime(Date.now() + ms);
    },

    async moveApp(appState) {
      await act(async () => appStateListeners.forEach((listener) => listener(appState)));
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
