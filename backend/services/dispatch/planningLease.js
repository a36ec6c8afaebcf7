import { randomUUID } from 'node:crypto';
import { SECOND } from '@tyari/common/limits.js';

const CLAIM_EVERY_MS = SECOND / 2;
const LEASE_MS = 3 * SECOND;

/**
 * Picks the one server that plans. The lease runs on the database's clock, so it also passes on from
 * a server that froze. It only saves work: if two servers overlap, the locks keep each ride right.
 */
export function createPlanningLease({ db, background }) {
  const holder = randomUUID();
  let isHeld = null;
  let timer, renewing;

  async function claim() {
    isHeld = await db.planning.claimLease(holder, LEASE_MS);
    return isHeld;
  }

  return {
    isOurs: async () => isHeld ?? claim(),

    /** Renews the lease, or stands by for it. Calls `onTakeOver` each time that it comes here. */
    keepClaiming(onTakeOver) {
      const renew = background.coalesced('claiming the planning lease', async () => {
        const wasHeld = isHeld;
        if ((await claim()) && !wasHeld) onTakeOver();
      });
      timer = setInterval(() => (renewing = renew()), CLAIM_EVERY_MS);
      return renew();
    },

    /** Frees the lease at once, so that a server that is shutting down keeps no ride waiting. */
    async handOver() {
      clearInterval(timer);
      await renewing;
      if (!isHeld) return;
      isHeld = false;
      await background.run('freeing the planning lease', () => db.planning.freeLease(holder));
    },
  };
}
