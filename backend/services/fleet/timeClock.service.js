import { isDriven } from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';

/** Writes each shift down as it happens. A caller that hands in a driver holds their lock. */
export function createTimeClockService({ db, bus, clock, background }) {
  /** Gives the new shift's id. */
  async function open({ userId: driverId }, transaction) {
    const now = clock.now();
    return (await db.Shift.create({ driverId, openedAt: now, startedAt: now }, { transaction })).id;
  }

  /** Begins a new period if the driver is now in another car, or doing something else. */
  async function follow({ userId: driverId, shiftId }, transaction) {
    if (!(await db.Shift.needsNewPeriod(driverId, transaction))) return;
    const now = clock.now();
    await db.Shift.endPeriod(shiftId, now, transaction);
    await db.Shift.beginPeriod(driverId, now, transaction);
  }

  async function close({ shiftId }, { by: endedBy, at = clock.now() }, transaction) {
    const shift = await db.Shift.findByPk(shiftId, { transaction });
    // It may have been started by a server whose clock runs ahead.
    const endedAt = new Date(Math.max(at, shift.startedAt));
    await shift.update({ endedAt, endedBy }, { transaction });
    await db.Shift.endPeriod(shiftId, endedAt, transaction);
  }

  /** Catches what no tap of the driver's marks: the end of a ride, or ops stopping the car. */
  const followAll = background.coalesced('following shifts', async () => {
    for (const { driverId } of await db.Shift.readNeedingNewPeriod()) {
      await db.transaction(async (transaction) =>
        follow(await db.Driver.findByPk(driverId, locked(transaction)), transaction),
      );
    }
  });

  bus.on('ride', ({ driverId, status }) => {
    if (driverId && !isDriven(status)) followAll();
  });

  return { open, follow, close, followAll };
}
