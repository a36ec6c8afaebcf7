import { SECOND } from '@tyari/common/limits.js';
import { showNotice } from './notices.js';
import { devSettings } from './settings.js';

const TORARICA = { lat: 5.82811, lng: -55.14656 };
// A few streets from the rider, so that a driver in a second tab has somewhere to come from.
const DRIVERS_STAND = { lat: 5.8347, lng: -55.1545 };

let startingPoint = TORARICA;

export function placePhoneOf({ role }) {
  startingPoint = role === 'driver' ? DRIVERS_STAND : TORARICA;
}

const permission = () => devSettings.locationPermission ?? 'granted';
const position = () => devSettings.position ?? startingPoint;

let onShiftFixes;
let shiftTimer = null;

/** A phone in Paramaribo, wherever the browser is. */
export const location = {
  permission: async () => permission(),

  async requestPermission() {
    if (permission() === 'undetermined') devSettings.locationPermission = 'granted';
    return permission();
  },

  async current() {
    if (permission() !== 'granted') throw new Error('Location permission is not granted');
    return position();
  },

  watch(listener) {
    let last;
    const timer = setInterval(() => {
      if (permission() === 'granted' && position() !== last) listener((last = position()));
    }, SECOND / 4);
    return () => clearInterval(timer);
  },

  async openSettings() {
    devSettings.locationPermission = 'granted';
    showNotice({ title: 'Settings', body: 'Location is now allowed.' });
    // The event that the app gets when a person comes back from the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },

  async openDirections(point) {
    devSettings.position = point;
    showNotice({ title: 'Navigation', body: 'You have been driven there.' });
  },

  shift: {
    onFixes(handler) {
      onShiftFixes = handler;
    },
    async start() {
      shiftTimer ??= setInterval(() => {
        if (permission() !== 'granted') return;
        onShiftFixes([{ heading: null, ...position(), takenAt: Date.now() }]);
      }, SECOND);
    },
    async stop() {
      clearInterval(shiftTimer);
      shiftTimer = null;
    },
  },
};
