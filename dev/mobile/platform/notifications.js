import { SECOND } from '@tyari/common/limits.js';
import { onDevMessage } from './messageFeed.js';
import { showNotice } from './notices.js';
import { devSettings } from './settings.js';

const TOKEN_KEY = 'dev.pushToken';
const openListeners = new Set();
let alarm;

const isAllowed = async () => devSettings.notificationPermission !== 'denied';

onDevMessage('push', ({ token, title, body, data }) => {
  if (token !== sessionStorage.getItem(TOKEN_KEY)) return;
  showNotice({ title, body, onOpen: () => openListeners.forEach((listener) => listener(data)) });
});

export const notifications = {
  isAllowed,

  async register() {
    if (!(await isAllowed())) return null;
    const token = sessionStorage.getItem(TOKEN_KEY) ?? `tab-${Math.random().toString(36).slice(2)}`;
    sessionStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'web' };
  },

  onOpened(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },

  async ring() {
    // A browser refuses sound until the page has been touched.
    if (!navigator.userActivation.hasBeenActive) return;
    await new Audio(require('@tyari/mobile/assets/ride_alert.wav')).play();
  },

  alert: async (words) => showNotice(words),

  async setAlarm({ title, body, seconds }) {
    clearTimeout(alarm);
    alarm = setTimeout(() => showNotice({ title, body }), seconds * SECOND);
  },

  clearAlarm: async () => clearTimeout(alarm),
};
