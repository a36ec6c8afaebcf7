import { SECOND } from '@tyari/common/limits.js';

const CLOCK_SET_BACK_AFTER_MS = 10 * SECOND;

/** Gives a function that picks the newest fix of each delivery, or null if it is outdated. */
export function createFixFilter() {
  let newestAt = -Infinity;
  let behindSince = null;

  return (fixes) => {
    const fix = fixes.reduce((newest, next) => (next.takenAt > newest.takenAt ? next : newest));
    if (fix.takenAt <= newestAt) {
      // One old fix was delivered late. Many in a row mean that the clock was set back.
      behindSince = Math.min(behindSince ?? Infinity, fix.takenAt);
      if (fix.takenAt - behindSince < CLOCK_SET_BACK_AFTER_MS) return null;
    }
    newestAt = fix.takenAt;
    behindSince = null;
    return fix;
  };
}
