import { FIX_EVERY_MS, SECOND } from '@tyari/common/limits.js';
import { selectHasOpenRide } from '../../store/driverJobs.js';

// Without it, a fix that comes after 4.9 s would be skipped and the gap would double.
const JITTER_MS = SECOND / 2;

/**
 * Sends a fix when one is due, and resolves with the server's reply, if any. A fix goes at once or
 * never, so there is no backlog and the server can date it by its own clock. The pace is counted in
 * the fixes' own times, since a locked phone stops timers.
 */
export function createPositionSender({ api, store }) {
  let lastSentAt = -Infinity;
  let lastReply = null;
  let sending = false;

  return async ({ lat, lng, heading, accuracy, takenAt }) => {
    const idle = lastReply?.onRide === false && !selectHasOpenRide(store.getState());
    // The car gets no rides until another fix agrees with a doubted one.
    const pace = idle && !lastReply.doubted ? FIX_EVERY_MS.idle : FIX_EVERY_MS.onRide;
    if (sending || Math.abs(takenAt - lastSentAt) < pace - JITTER_MS) return null;

    sending = true;
    lastSentAt = takenAt;
    lastReply = await api
      .post('/driver/location', { lat, lng, heading: heading ?? undefined, accuracy })
      .catch(() => null);
    sending = false;
    return lastReply;
  };
}
