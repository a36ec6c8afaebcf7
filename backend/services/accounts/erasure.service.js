import { DAY, ERASED_WITHIN_DAYS } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier, later } from '../../utils/clock.js';

// A backup made just before an erasure must itself be gone within the promised time.
export const BACKUPS_KEPT_DAYS = 7;
export const DRIVER_RECORD_HELD_MS = (ERASED_WITHIN_DAYS - BACKUPS_KEPT_DAYS - 1) * DAY;
export const LEFTOVERS_KEPT_MS = DAY;

const ERASED_DRIVER = {
  fullName: null,
  photoUrl: null,
  workPhone: null,
  vehicleId: null,
  vettedOn: null,
  trainedOn: null,
  hours: null,
  lostRide: null,
};

/** From when the sweep erases an account. Ops may need a driver's record a while longer. */
export const erasureDueAt = ({ role, deletionRequestedAt }) =>
  later(deletionRequestedAt, role === 'driver' ? DRIVER_RECORD_HELD_MS : 0);

/** Removes personal data: of those who asked, and whatever has outlived its use. */
export function createErasureService({ db, clock }) {
  /** Anything typed about a ride may name either of the people on it. */
  async function eraseTypedText(userId, transaction) {
    const replaced = await db.ReplacedCar.findAll({ where: { driverId: userId }, transaction });
    const theirs = {
      [Op.or]: { riderId: userId, driverId: userId, id: replaced.map((car) => car.rideId) },
    };
    const rides = await db.Ride.findAll({
      attributes: ['id'],
      where: theirs,
      raw: true,
      transaction,
    });
    const rideId = rides.map(({ id }) => id);
    const clear = (model, column, where) =>
      model.update(
        { [column]: null },
        { where: { [column]: { [Op.not]: null }, ...where }, transaction },
      );

    await clear(db.Ride, 'pickupNote', { riderId: userId });
    await clear(db.Ride, 'cancelNote', { id: rideId });
    await clear(db.RideEvent, 'note', { rideId });
    await clear(db.LedgerEntry, 'reason', { rideId });
    await clear(db.Rating, 'feedback', { rideId });
    const [, alarms] = await db.Alarm.update(
      { position: null, note: null },
      { where: { [Op.or]: { userId, driverId: userId, rideId } }, returning: true, transaction },
    );
    await clear(db.OpsLog, 'details', { subjectId: alarms.map(({ id }) => id) });
    await db.RideNote.destroy({ where: { rideId }, transaction });
    await clear(db.OpsLog, 'details', { subjectId: [userId, ...rideId] });
  }

  /** Receipts, payments and fares stay, so no day's totals change. */
  async function eraseWithin(transaction, userId) {
    const user = await db.User.findByPk(userId, locked(transaction));
    if (!user.deletionRequestedAt || user.erasedAt) return;
    const matching = (where) => ({ where, transaction });

    await eraseTypedText(userId, transaction);
    await db.tracks.destroyOfUser(userId, transaction);
    await db.Quote.update(
      { pickup: null, dropoff: null, routeGeometry: null },
      matching({ riderId: userId }),
    );
    await db.Ride.update(
      { rescuePickup: null, rescueGeometry: null },
      matching({ riderId: userId, rescueGeometry: { [Op.not]: null } }),
    );
    await db.SeparatedPair.destroy(matching({ [Op.or]: { riderId: userId, driverId: userId } }));
    await db.Receipt.eraseNamesOf(userId, transaction);
    await db.SavedPlace.destroy(matching({ userId }));
    await db.Session.destroy(matching({ userId }));
    await db.Notification.destroy(matching({ userId }));
    await db.DriverPhoto.destroy(matching({ driverId: userId }));
    await db.Driver.update(ERASED_DRIVER, matching({ userId }));
    // Later codes belong to whoever has signed up with the number since.
    await db.SignInCode.destroy(
      matching({ phone: user.phone, createdAt: { [Op.lte]: user.deletionRequestedAt } }),
    );
    await user.update({ phone: null, firstName: null, erasedAt: clock.now() }, { transaction });
  }

  async function eraseDueAccounts() {
    const where = { deletionRequestedAt: { [Op.not]: null }, erasedAt: null };
    for (const user of await db.User.findAll({ where })) {
      if (erasureDueAt(user) > clock.now()) continue;
      await db.transaction((transaction) => eraseWithin(transaction, user.id));
    }
  }

  /** Codes stay a day, because the daily SMS caps count them. */
  async function sweepLeftovers() {
    const yesterday = earlier(clock.now(), LEFTOVERS_KEPT_MS);
    const dayOld = { where: { createdAt: { [Op.lt]: yesterday } } };
    await db.SignInCode.destroy(dayOld);
    await db.SentText.destroy(dayOld);
    await db.PushTicket.destroy(dayOld);
    const expired = { where: { expiresAt: { [Op.lte]: clock.now() } } };
    await db.Session.destroy(expired);
    await db.Announcement.destroy(expired);
    await db.TripShare.destroyDead();
    await db.ReceiptLink.destroy(expired);
    await db.Quote.destroyUnbooked(yesterday);
    await db.callers.destroyUnbooked(yesterday);
  }

  return { eraseWithin, eraseDueAccounts, sweepLeftovers };
}
