import NetInfo from '@react-native-community/netinfo';
import { backoffMs } from '@tyari/common/backoff.js';
import { SECOND } from '@tyari/common/limits.js';
import axios from 'axios';
import { onlineChanged, selectOnline } from '../store/deviceSlice.js';
import { watchStore } from '../store/watchStore.js';

const PROBE_TIMEOUT_MS = 8 * SECOND;
// Someone is waiting for the banner to go, so the wait between probes stops growing early.
const MOST_BACKOFF_STEPS = 2;

/** Online means that our server answers. Anything else is only a reason to ask it. */
export function createConnectivity({ store, serverUrl }) {
  let probe = null;
  let retryTimer;
  let failures = 0;

  function markOnline() {
    probe = null;
    failures = 0;
    clearTimeout(retryTimer);
    store.dispatch(onlineChanged(true));
  }

  async function check() {
    if (probe) return;
    clearTimeout(retryTimer);
    const thisProbe = axios
      .head(`${serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
      .catch(() => null);
    probe = thisProbe;
    const reply = await thisProbe;
    if (probe !== thisProbe) return;
    if (serverTimeOf(reply)) return markOnline();
    probe = null;
    retryTimer = setTimeout(check, backoffMs(Math.min(failures++, MOST_BACKOFF_STEPS)));
    store.dispatch(onlineChanged(false));
  }

  return {
    markOnline,
    check,
    isOnline: () => selectOnline(store.getState()),
    onChange: (listener) => watchStore(store, selectOnline, listener),

    watchNetwork() {
      // Left to itself, NetInfo would poll an address of Google's.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(check);
    },
  };
}

/** Only our server sends this header; a hotel's Wi-Fi portal or a proxy's error page does not. */
export const serverTimeOf = (reply) => Number(reply?.headers['x-server-time']) || null;
