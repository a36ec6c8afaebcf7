import { devSettings } from './settings.js';

const SESSION_KEY = 'session';
const TOKEN_USED_KEY = 'dev.tokenUsed';

if (devSettings.token && !sessionStorage.getItem(TOKEN_USED_KEY)) {
  sessionStorage.setItem(TOKEN_USED_KEY, 'yes');
  sessionStorage.setItem(SESSION_KEY, devSettings.token);
}

export const hasSession = () => sessionStorage.getItem(SESSION_KEY) !== null;

/** Each tab has its own session storage, so two tabs can be a rider and a driver. */
export const secureStorage = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};
