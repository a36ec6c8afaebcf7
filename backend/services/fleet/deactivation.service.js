import { HOUR } from '@tyari/common/limits.js';
import { isDriven } from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';
import { earlier } from '../../utils/clock.js';

// How long a phone without signal gets to say whether a cancelled trip was charged.
const ANSWER_WITHIN_MS = HOUR;

/** A deactivated driver gets no new ride, finishes one that they have accepted, and is signed out. */
export function createDeactivationService({ db, bus, clock, background, sessions, shifts }) {
  async function signOff(driverId, transaction) {
    await shifts.endWithin(transaction, driverId, { by: 'ops' });
    await sessions.revokeAll(driverId, transaction);
  }

  async function begin({ user, driver, ride }, transaction) {
    await user.update({ deactivatedAt: clock.now() }, { transaction });
    if (ride?.acceptedAt) await driver.update({ pausedByOps: true }, { transaction });
    else await signOff(user.id, transaction);
  }

  async function undo({ user, driver }, transaction) {
    await user.update({ deactivatedAt: null }, { transaction });
    await driver.update({ pausedByOps: false }, { transaction });
    // A sign-in that raced the deactivation must not come back to life.
    if (!driver.onShift) await sessions.revokeAll(user.id, transaction);
  }

  const finishDue = background.coalesced('finishing deactivations', async () => {
    for (const { id } of await db.Driver.readDueToLeave(earlier(clock.now(), ANSWER_WITHIN_MS))) {
      await db.transaction(async (transaction) => {
        const user = await db.User.findByPk(id, locked(transaction));
        if (user.deactivatedAt) await signOff(id, transaction);
      });
    }
  });

  bus.on('ride', ({ driverId, status }) => driverId && !isDriven(status) && finishDue());

  return { begin, undo, finishDue };
}
