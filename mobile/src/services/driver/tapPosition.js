import { SECOND } from '@tyari/common/limits.js';

const FRESH_WITHIN_MS = 10 * SECOND;

/** Where the car is, to go with a tap. With no fresh fix, a tap goes without. */
export function createTapPosition() {
  let latest = null;

  return {
    note({ lat, lng, accuracy }) {
      latest = { position: { lat, lng, accuracy }, heardAt: Date.now() };
    },
    read: () => (Math.abs(Date.now() - latest?.heardAt) <= FRESH_WITHIN_MS ? latest.position : {}),
  };
}
