import { FIX_EVERY_MS, SECOND } from '@tyari/common/limits.js';
import { selectHasOpenRide } from '../../store/driverJobs.js';

// Without it, a fix that comes after 4.9 s would be skipped and the gap would double.
const JITTER_MS = SECOND / 2;

export const isDue = (at, lastAt, pace) => Math.abs(at - lastAt) >= pace - JITTER_MS;

/**
 * Sends a fix when one is due, and resolves with the server's reply, if any. A fix that can't go at
 * once joins the backlog, so the server can date a live one by its own clock. The pace is counted in
 * the fixes' own times, since a locked phone stops timers.
 */
export function createPositionSender({ api, store, clock, backlog }) {
  let lastSentAt = -Infinity;
  let lastReply = null;
  let sending = false;

  return async (fix) => {
    const { lat, lng, heading, accuracy, takenAt } = fix;
    const idle = lastReply?.onRide === false && !selectHasOpenRide(store.getState());
    // The car gets no rides until another fix agrees with a doubted one.
    const pace = idle && !lastReply.doubted ? FIX_EVERY_MS.idle : FIX_EVERY_MS.onRide;
    if (!isDue(takenAt, lastSentAt, pace)) return null;
    const heardAt = clock.now();
    if (sending) return backlog.keep(fix, heardAt);

    sending = true;
    lastSentAt = takenAt;
    lastReply = await api
      .post('/driver/location', { lat, lng, heading: heading ?? undefined, accuracy })
      .catch(() => null);
    sending = false;
    if (!lastReply) backlog.keep(fix, heardAt);
    return lastReply;
  };
}
