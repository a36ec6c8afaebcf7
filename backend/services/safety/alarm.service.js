import { DAY, MINUTE } from '@tyari/common/limits.js';
import { locked } from '../../models/locks.js';
import { backdated, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { isNullIsland } from '../fleet/fixQuality.js';

const ESCALATE_AFTER_MS = MINUTE;
// A phone with no signal does not hear that its ride or shift has ended.
const UNHEARD_END_MS = 30 * MINUTE;
const OLDEST_PRESS_MS = DAY;

const isUsable = (point) => [point.lat, point.lng].every(Number.isFinite) && !isNullIsland(point);

/** Riders and drivers call for help. The ride does not change, so the other person learns nothing. */
export function createAlarmService({ db, bus, clock, placeEdits }) {
  /** A stranded rider is with the driver who last carried them, until the next one arrives. */
  async function driverIdBeside(ride, transaction) {
    if (!ride?.firstStartedAt || ride.arrivedAt) return ride?.driverId;
    const where = { rideId: ride.id, step: 'start' };
    const start = await db.RideEvent.findOne({ where, order: [['version', 'DESC']], transaction });
    return start.driverId;
  }

  /** The ride and the driver that an alarm is about. `isRecent` says which endings still count. */
  async function findSubjects({ id, role }, isRecent, transaction) {
    const ride = await db.Ride.findOne({
      where: role === 'rider' ? { riderId: id } : { driverId: id, isOpen: true },
      order: [['serial', 'DESC']],
      transaction,
    });
    const driverId = role === 'rider' ? await driverIdBeside(ride, transaction) : id;
    const driver = await db.Driver.findByPk(driverId, { transaction });
    if (role === 'rider' && !ride?.isOpen && !isRecent(ride?.statusAt)) {
      throw new Refusal('not_on_ride');
    }
    if (role === 'driver' && !ride && !driver.onShift) {
      const shift = await db.Shift.findLatest(id, transaction);
      if (!isRecent(shift?.endedAt)) throw new Refusal('not_on_shift');
    }
    return { ride, driver };
  }

  /** The phone's own position or, without one, the best guess at where its owner is. */
  async function locate({ role, ride, driver, fix }, transaction) {
    const pickup = ride && (await db.Ride.readTrip(ride.id, transaction)).pickup;
    const isAtCar = role === 'driver' || ride.startedAt;
    const best = [
      { source: 'phone', ...fix },
      { source: 'car', ...(isAtCar && { lat: driver?.lastLat, lng: driver?.lastLng }) },
      { source: 'pickup', lat: pickup?.lat, lng: pickup?.lng },
    ].find(isUsable);
    return best && { ...best, label: (await placeEdits.nameSpotFromMemory(best)).label };
  }

  async function save(alarm, { ride, driver, ...fields }, transaction) {
    await alarm
      .set({ rideId: ride?.id, driverId: driver?.userId, ...fields })
      .save({ transaction });
    await bus.publish('alarm', {}, transaction);
    return alarm.id;
  }

  /** A person has one open alarm. A new press moves it, and sounds it again if it had been taken. */
  const raise = (user, { lat, lng, ageMs, 'idempotency-key': idempotencyKey }) =>
    db.transaction(async (transaction) => {
      const { id: userId, role } = user;
      await db.User.findByPk(userId, locked(transaction));
      const find = (where) =>
        db.Alarm.findOne({ where: { userId, kind: 'alarm', ...where }, ...locked(transaction) });
      const repeated = idempotencyKey && (await find({ idempotencyKey }));
      if (repeated?.closedAt) return repeated.id;

      const now = clock.now();
      const raisedAt = backdated(now, ageMs ?? 0, OLDEST_PRESS_MS);
      const isRecent = (endedAt) => ageMs !== undefined && raisedAt - endedAt <= UNHEARD_END_MS;
      const subjects = await findSubjects(user, isRecent, transaction);
      const alarm =
        (await find({ closedAt: null })) ??
        db.Alarm.build({ kind: 'alarm', userId, role, raisedAt });
      if (alarm.isNewRecord || (alarm.takenAt && !repeated)) {
        alarm.set({ takenAt: null, takenById: null, escalateAt: later(now, ESCALATE_AFTER_MS) });
      }
      const position = await locate({ role, ...subjects, fix: { lat, lng } }, transaction);
      return save(alarm, { ...subjects, position, idempotencyKey }, transaction);
    });

  /** For a driver who cancels over a safety concern. It alerts ops, but texts no manager. */
  async function reportConcern(ride, transaction) {
    const driver = await db.Driver.findByPk(ride.driverId, { transaction });
    const concern = db.Alarm.build({
      kind: 'safety_concern',
      userId: driver.userId,
      role: 'driver',
    });
    const position = await locate({ role: 'driver', ride, driver }, transaction);
    await save(concern, { ride, driver, position, raisedAt: clock.now() }, transaction);
  }

  return { raise, reportConcern };
}
