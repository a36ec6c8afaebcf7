import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { waitStartOf } from '@tyari/common/reservations.js';
import { RIDE_STEPS } from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';
import { later } from '../../utils/clock.js';
import { SYSTEM } from './moveRide.js';

const SHORTEST_OUTAGE_MS = 5 * SECOND;
/** After a longer outage, riders have found another way. */
export const LONGEST_WAITED_OUT_MS = 15 * MINUTE;

/** Notices when no server could serve, and gives deadlines that time back. */
export function createOutageService({ db, clock, logger, moveRide }) {
  // Null until the heartbeat starts. Where jobs are run by hand, a step of the clock is no outage.
  let lastBeatAt = null;

  /** `statusAt` moves too, since the wait before a no-show counts from it. */
  async function extendRide(ride, { since, now }, transaction) {
    const waitStart = waitStartOf(ride);
    const lostMs = now - Math.max(since, waitStart);
    if (lostMs <= 0) return;
    const changes = {
      statusAt: later(waitStart, lostMs),
      deadlineAt: ride.deadlineAt && later(ride.deadlineAt, lostMs),
    };
    await moveRide(ride, { actor: SYSTEM }, { step: 'extend', changes }, transaction);
  }

  async function giveTimeBack(outage, transaction) {
    const lostMs = outage.now - outage.since;
    const isWaitedOut = lostMs <= LONGEST_WAITED_OUT_MS;
    const where = { isOpen: true, status: RIDE_STEPS.extend.by.system };
    for (const ride of await db.Ride.findAll({ where, ...locked(transaction) })) {
      if (isWaitedOut || ride.driverId) await extendRide(ride, outage, transaction);
    }
    if (isWaitedOut) await db.outages.extendExpiries(outage, transaction);
    await db.outages.noteEnd(outage.now, transaction);
    transaction.afterCommit(() =>
      logger.warn('an outage ended', { seconds: Math.round(lostMs / SECOND) }),
    );
  }

  async function beat() {
    lastBeatAt ??= new Date(0);
    lastBeatAt = await db.transaction(async (transaction) => {
      const since = await db.outages.lockHeartbeat(transaction);
      const now = clock.now();
      if (since && now - since > SHORTEST_OUTAGE_MS)
        await giveTimeBack({ since, now }, transaction);
      await db.outages.beat(now, transaction);
      return now;
    });
  }

  /** The time to judge deadlines by. It stands still during an outage, until they have been moved. */
  function deadlineTime() {
    const now = clock.now();
    return lastBeatAt && now - lastBeatAt > SHORTEST_OUTAGE_MS ? lastBeatAt : now;
  }

  return { beat, deadlineTime };
}
