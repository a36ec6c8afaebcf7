/**
 * A clock has one method: `now()` gives the present as a Date. Every deadline, expiry and stored
 * time comes from the clock that the backend is handed, so a test can stop time or move it.
 */
export const systemClock = { now: () => new Date() };

export const later = (moment, ms) => new Date(moment.getTime() + ms);
export const earlier = (moment, ms) => later(moment, -ms);

/** When something happened that a phone says is `ageMs` old: not in the future, nor over `mostMs` ago. */
export const backdated = (now, ageMs, mostMs) => earlier(now, Math.max(0, Math.min(ageMs, mostMs)));
