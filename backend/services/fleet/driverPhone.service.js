import { locked } from '../../models/locks.js';
import { shiftOnPhoneView } from '../../views/shift.view.js';

/**
 * One of a driver's phones has the shift, so that the car has one position. The others stay signed
 * in, because one of them may still have a payment to send.
 */
export function createDriverPhoneService({ db, bus, shifts, tracking }) {
  const takeOver = ({ id: userId, sessionId }) =>
    db.transaction(async (transaction) => {
      await db.Driver.findByPk(userId, locked(transaction));
      await db.Session.update({ hasShift: false }, { where: { userId }, transaction });
      await db.Session.update({ hasShift: true }, { where: { id: sessionId }, transaction });
    });

  const readShift = async ({ id, sessionId }) =>
    shiftOnPhoneView(await shifts.read(id), await db.Session.findByPk(sessionId));

  /** Starts a shift on this phone, or moves the running one to it. */
  async function startShift(user, input) {
    await takeOver(user);
    await shifts.start(user.id, input);
  }

  /** A phone that has just signed in takes over with its first fix. The others are told to stop. */
  async function recordFix(user, fix) {
    if (user.sessionHasShift === false) return { onShift: false, onRide: false };
    if (user.sessionHasShift === null) {
      await takeOver(user);
      await bus.publish('shift', { driverId: user.id });
    }
    return tracking.recordFix(user.id, fix);
  }

  const describe = ({ sessionId }, { asksIfCharged }) =>
    db.Session.update({ asksIfCharged }, { where: { id: sessionId } });

  return { describe, readShift, startShift, recordFix };
}
