import { SECOND } from '@tyari/common/limits.js';
import { selectSettings, settingsChanged } from '../store/deviceSlice.js';

// Smaller differences are the network's delay, and following them would make timers stutter.
const TOLERANCE_MS = 2 * SECOND;

/** The server's time. A phone's clock can be minutes off, so no deadline is compared with it. */
export function createClock({ store }) {
  const now = () => Date.now() + selectSettings(store.getState()).clockOffsetMs;
  return {
    now,
    sync(serverTime) {
      if (Math.abs(serverTime - now()) < TOLERANCE_MS) return;
      store.dispatch(settingsChanged({ clockOffsetMs: serverTime - Date.now() }));
    },
  };
}
