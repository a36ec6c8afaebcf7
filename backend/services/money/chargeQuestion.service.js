import { FIX_EVERY_MS } from '@tyari/common/limits.js';

const OUT_OF_TOUCH_AFTER_MS = 3 * FIX_EVERY_MS.onRide;

/**
 * A trip can be cancelled with the card already in the terminal, and only its driver knows. Until
 * they have said so they are paused, or the next offer would expire behind the question.
 */
export function createChargeQuestionService({ db, bus, clock }) {
  // A pause that the driver chose is left as it is.
  async function switchPause(driverId, { from, to }, transaction) {
    const where = { userId: driverId, onShift: true, pause: from };
    const [changed] = await db.Driver.update({ pause: to }, { where, transaction });
    if (changed) await bus.publish('shift', { driverId }, transaction);
  }

  /** If none of the driver's phones would ask, nobody could answer, so the driver stays free. */
  async function open(ride, transaction) {
    const where = { userId: ride.driverId, asksIfCharged: true };
    if (ride.chargeQuestion || !(await db.Session.count({ where, transaction }))) return;
    await ride.update({ chargeQuestion: 'open' }, { transaction });
    await switchPause(ride.driverId, { from: null, to: 'unanswered' }, transaction);
  }

  /** A phone that is out of touch may have begun the trip. If it has not, it answers by itself. */
  async function mayHaveBegun({ driverId, acceptedAt, arrivedAt, startedAt }, transaction) {
    if (startedAt || !acceptedAt) return Boolean(startedAt);
    const { lastSeenAt } = await db.Driver.findByPk(driverId, { transaction });
    return clock.now() - Math.max(lastSeenAt, acceptedAt, arrivedAt) > OUT_OF_TOUCH_AFTER_MS;
  }

  async function openAfterCancel(ride, transaction) {
    if (ride.cancelledBy === 'driver') return;
    if (await mayHaveBegun(ride, transaction)) await open(ride, transaction);
  }

  async function close(ride, transaction) {
    const wasOpen = ride.chargeQuestion === 'open';
    await ride.update({ chargeQuestion: 'closed' }, { transaction });
    if (wasOpen) await switchPause(ride.driverId, { from: 'unanswered', to: null }, transaction);
  }

  return { open, openAfterCancel, close };
}
