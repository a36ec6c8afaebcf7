import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { endOfHours } from '@tyari/common/shiftHours.js';
import { locked } from '../../models/locks.js';
import { backdated, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { conditionView, shiftView } from '../../views/shift.view.js';
import { NO_ADVICE } from '../waiting/waitingPlace.service.js';
import { isAccurate, isNullIsland } from './fixQuality.js';

export const CHECK_SHIFTS_EVERY_MS = MINUTE;
const OVERTIME_MS = HOUR;
const UNPLANNED_SHIFT_MS = 8 * HOUR;
const IDLE_BEFORE_ENDING_MS = 30 * MINUTE;
const OLDEST_END_MS = DAY;
// A reassigned ride can reach a driver after a few that were booked later.
const RIDES_THAT_MAY_BE_LAST = 10;

// Off shift, no position is kept.
const NO_POSITION = {
  lastLat: null,
  lastLng: null,
  lastHeading: null,
  lastSeenAt: null,
  offRoad: false,
  trustedLat: null,
  trustedLng: null,
  doubtedSince: null,
};

const firstPosition = (fix, now) => ({
  ...NO_POSITION,
  lastLat: fix.lat,
  lastLng: fix.lng,
  lastSeenAt: now,
  offRoad: isNullIsland(fix),
  ...(isAccurate(fix) ? { trustedLat: fix.lat, trustedLng: fix.lng } : { doubtedSince: now }),
});

/**
 * When a shift has been left on: a while after the fixed hours that it falls in or, outside any, after
 * a full working day, and not before `idleFrom`. A server that was down must find the same moment.
 */
function forgottenAt({ driver, startedAt }, idleFrom = 0) {
  const plannedEnd = (moment) =>
    endOfHours(driver.hours, startedAt, moment) ?? later(startedAt, UNPLANNED_SHIFT_MS);
  const dueAsOf = (moment) => new Date(Math.max(later(plannedEnd(moment), OVERTIME_MS), idleFrom));
  // Twice, since a shift that began early has run into its fixed hours by then.
  return dueAsOf(dueAsOf(startedAt));
}

export function createShiftService({ db, bus, clock, assignments, carUse, timeClock }) {
  async function read(driverId) {
    const [driver, shift] = await Promise.all([
      db.Driver.findByPk(driverId, { include: 'vehicle' }),
      db.Shift.findLatest(driverId),
    ]);
    const now = clock.now();
    const [car, summary] = await Promise.all([
      db.Driver.readCarCondition(driverId, now),
      db.ledger.readTotals({ driverId, since: shift?.openedAt ?? null }),
    ]);
    return { ...shiftView(driver, shift, summary), ...conditionView(car, now) };
  }

  /** Locks the driver, saves what `decide` answers, and tells their phone, ops and dispatch. */
  async function change(driverId, transaction, decide) {
    const driver = await db.Driver.findByPk(driverId, locked(transaction));
    const changes = await decide(driver);
    if (!changes) return;
    await driver.update(changes, { transaction });
    await timeClock.follow(driver, transaction);
    await bus.publish('shift', { driverId }, transaction);
  }

  async function claimCar(driver, transaction) {
    const vehicle = await driver.getVehicle(locked(transaction));
    if (!vehicle || vehicle.retiredAt) throw new Refusal('no_vehicle');
    const occupant = await db.Driver.findOnShiftIn(vehicle.id, transaction);
    if (occupant) throw new Refusal('vehicle_in_use', { driverName: occupant.fullName });
  }

  async function begin(driver, transaction) {
    // A dismissal may have landed since this request's session was checked.
    const user = await driver.getUser({ transaction });
    if (user.deactivatedAt || user.deletionRequestedAt) throw new Refusal('signed_out');
    if (!driver.vettedOn || !driver.trainedOn) throw new Refusal('not_vetted');
    await claimCar(driver, transaction);
    return {
      shiftId: await timeClock.open(driver, transaction),
      lostRide: null,
      lastWarning: null,
    };
  }

  const start = (driverId, { batteryPercent, ...fix }) =>
    db.transaction((transaction) =>
      change(driverId, transaction, async (driver) => {
        const beginning = driver.onShift ? {} : await begin(driver, transaction);
        await carUse.noteBattery(driver, { batteryPercent }, transaction);
        return { ...beginning, ...firstPosition(fix, clock.now()) };
      }),
    );

  const update = (driverId, { pause, batteryPercent }) =>
    db.transaction((transaction) =>
      change(driverId, transaction, async (driver) => {
        if (!driver.onShift) throw new Refusal('not_on_shift');
        await carUse.noteBattery(driver, { pause, batteryPercent }, transaction);
        return { pause, ...(pause && NO_ADVICE) };
      }),
    );

  /**
   * Ends a shift as part of a larger transaction. A ride that is only assigned goes back to
   * dispatch. An accepted one stands in the way. `by` says who ended it, and `at` when, if not now.
   */
  const endWithin = (transaction, driverId, ending) =>
    change(driverId, transaction, async (driver) => {
      const ride = await db.Ride.findOne({ where: { driverId, isOpen: true }, transaction });
      if (ride?.acceptedAt) throw new Refusal('ride_in_progress');
      if (!driver.onShift) return null;
      if (ride) transaction.afterCommit(assignments.releaseAbandoned);
      await timeClock.close(driver, ending, transaction);
      return { shiftId: null, pause: null, ...NO_POSITION, ...NO_ADVICE };
    });

  const end = (driverId, how) =>
    db.transaction((transaction) => endWithin(transaction, driverId, how));

  /** The tap may have waited for a signal, or for a server. */
  const endOwn = (driverId, { ageMs = 0 }) =>
    end(driverId, { by: 'driver', at: backdated(clock.now(), ageMs, OLDEST_END_MS) });

  /** When the driver last had a ride, also one that then went to another car. Null during a ride. */
  async function idleSince(driverId, transaction) {
    const where = { driverId };
    const rides = await db.Ride.findAll({
      where,
      order: [['serial', 'DESC']],
      limit: RIDES_THAT_MAY_BE_LAST,
      transaction,
    });
    if (rides.some(({ isOpen }) => isOpen)) return null;
    const replacedAt = await db.ReplacedCar.max('replacedAt', { where, transaction });
    return new Date(Math.max(replacedAt ?? 0, ...rides.map(({ statusAt }) => statusAt)));
  }

  const endIfIdle = (shift, earliestEnd) =>
    db.transaction(async (transaction) => {
      const { driverId } = shift;
      const driver = await db.Driver.findByPk(driverId, locked(transaction));
      const since = await idleSince(driverId, transaction);
      if (driver.shiftId !== shift.id || !since) return;
      const dueAt = forgottenAt(shift, later(since, IDLE_BEFORE_ENDING_MS));
      const at = new Date(Math.max(dueAt, earliestEnd));
      if (at <= clock.now()) await endWithin(transaction, driverId, { by: 'system', at });
    });

  /**
   * Ends shifts that were left on, so that no one is tracked all night. An end is dated back only
   * over checks that an outage missed, since a shift that passed a check was being worked.
   */
  async function endForgotten() {
    const now = clock.now();
    const earliestEnd = Math.min(now, later(await db.Shift.readLastCheck(), CHECK_SHIFTS_EVERY_MS));
    for (const shift of await db.Shift.findAll({ where: { endedAt: null }, include: 'driver' })) {
      if (forgottenAt(shift) <= now) await endIfIdle(shift, earliestEnd);
    }
    await db.Shift.noteCheck(now);
  }

  return { read, start, update, end, endOwn, endWithin, endForgotten };
}
