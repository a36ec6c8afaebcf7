import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

export function stopTimers() {
  // Clearing them also winds Jest's clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** A phone with nothing on it, whose clock moves only when a test moves it. */
export async function createPretendPhone(server) {
  jest.useFakeTimers({ now: 1.8e12 });
  await AsyncStorage.clear();

  const keychain = new Map();
  const appStateListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  return {
    platform: {
      serverUrl: 'http://127.0.0.1',
      secureStorage: {
        get: jest.fn(async (key) => keychain.get(key) ?? null),
        set: async (key, value) => keychain.set(key, value),
        remove: async (key) => keychain.delete(key),
      },
      sharing: { removeFiles: jest.fn() },
      crashReporter: { report: jest.fn() },
    },

    /** Only the keychain and the storage survive. */
    killApp() {
      stopTimers();
      appStateListeners.clear();
    },

    moveApp(appState) {
      AppState.currentState = appState;
      for (const listener of appStateListeners) listener(appState);
    },

    moveClock(ms) {
      jest.setSystemTime(Date.now() + ms);
      server.phoneAheadMs += ms;
    },
  };
}
