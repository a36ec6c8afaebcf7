import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { AppState } from 'react-native';
import { createServices } from '../../src/services/createServices.js';
import { createScriptedServer } from './scriptedServer.js';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

export const RIDE = { id: 'ride-1', driverId: 'ravi', fare: '12.06' };
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export function stopTimers() {
  // Clearing them also winds Jest's clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** The app's real services on a pretend phone, with Ravi signed in and on shift. */
export async function startRig({ rideStatus } = {}) {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const server = createScriptedServer();
  axios.defaults.adapter = server.adapter;
  if (rideStatus) server.moveRide({ ...RIDE, status: rideStatus });

  const keychain = new Map();
  const call = () => jest.fn(async () => {});
  let appStateListeners;
  AppState.addEventListener = (_, listener) => appStateListeners.push(listener);

  const platform = {
    serverUrl: 'http://127.0.0.1',
    secureStorage: {
      get: jest.fn(async (key) => keychain.get(key) ?? null),
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.delete(key),
    },
    location: {
      current: async () => ({ lat: 5.8, lng: -55.1 }),
      shift: { start: call(), stop: call(), onFixes: (handler) => (rig.deliver = handler) },
    },
    notifications: { register: call(), ring: call(), setAlarm: call(), clearAlarm: call() },
    crashReporter: { report: jest.fn() },
  };

  const rig = {
    ...platform,
    server,
    read: (selector) => selector(rig.app.store.getState()),

    /** Kills the app and starts it again. Only the keychain and the storage survive. */
    async restart(appState = 'active') {
      await pass();
      stopTimers();
      appStateListeners = [];
      AppState.currentState = appState;
      rig.app = createServices(platform);
      await pass();
    },

    async moveApp(appState) {
      AppState.currentState = appState;
      for (const listener of appStateListeners) listener(appState);
      await pass();
    },

    movePhoneClock(ms) {
      jest.setSystemTime(Date.now() + ms);
      server.phoneAheadMs += ms;
    },

    async signIn(id) {
      await rig.app.session.begin({ token: id, user: { id, role: 'driver' } });
      await pass();
    },
  };

  await rig.restart();
  await rig.signIn('ravi');
  return rig;
}
