import { DAY, RECORD_HELD_DAYS } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier, later } from '../../utils/clock.js';
import { DEVICE_KNOWN_FOR_MS } from './knownDevice.service.js';
import { SCOPES } from './signInCode.service.js';

export const LEFTOVERS_KEPT_MS = DAY;

const ERASED_DRIVER = {
  fullName: null,
  photoUrl: null,
  workPhone: null,
  vehicleId: null,
  vettedOn: null,
  trainedOn: null,
  hours: null,
  absentDays: '{}',
  lostRide: null,
};

/** From when the sweep erases an account. Ops may need a driver's record, or an open case, longer. */
export const erasureDueAt = ({ role, isHeld, deletionRequestedAt }) =>
  later(deletionRequestedAt, role === 'driver' || isHeld ? RECORD_HELD_DAYS * DAY : 0);

/** Removes personal data: of those who asked, and whatever has outlived its use. */
export function createErasureService({ db, clock, textErasure }) {
  /** Later codes belong to whoever has signed up with one of the numbers since. */
  async function eraseCodes({ id: userId, phone, deletionRequestedAt }, transaction) {
    const numbers = await db.EarlierNumber.findAll({ where: { userId }, transaction });
    const theirs = [
      { phone, createdAt: { [Op.lte]: deletionRequestedAt } },
      { scope: SCOPES.numberChange(userId) },
      ...numbers.map((old) => ({ phone: old.phone, id: { [Op.lte]: old.lastCodeId } })),
    ];
    await db.SignInCode.destroy({ where: { [Op.or]: theirs }, transaction });
  }

  /** Receipts, payments and fares stay, so no day's totals change. */
  async function eraseWithin(transaction, userId) {
    const user = await db.User.findByPk(userId, locked(transaction));
    if (!user.deletionRequestedAt || user.erasedAt) return;
    const matching = (where) => ({ where, transaction });

    await textErasure.eraseWithin(transaction, user);
    await eraseCodes(user, transaction);
    await db.tracks.destroyOfUser(userId, transaction);
    await db.callers.forgetQuoted(userId, transaction);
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
    await db.Reservation.destroy(matching({ riderId: userId }));
    await db.SavedPlace.destroy(matching({ userId }));
    await db.Session.destroy(matching({ userId }));
    await db.Notification.destroy(matching({ userId }));
    await db.DriverPhoto.destroy(matching({ driverId: userId }));
    await db.Driver.update(ERASED_DRIVER, matching({ userId }));
    await db.Shift.update({ driverId: null }, matching({ driverId: userId }));
    await db.EarlierNumber.destroy(matching({ userId }));
    await db.KnownDevice.destroy(matching({ userId }));
    await user.update(
      { phone: null, firstName: null, blockedAt: null, erasedAt: clock.now() },
      { transaction },
    );
  }

  async function eraseDueAccounts() {
    await db.riders.holdOpenCases();
    const where = { deletionRequestedAt: { [Op.not]: null }, erasedAt: null };
    for (const user of await db.User.findAll({ where })) {
      if (erasureDueAt(user) > clock.now()) continue;
      await db.transaction((transaction) => eraseWithin(transaction, user.id));
    }
    await textErasure.eraseLateTexts();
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
    const forgotten = { signedInAt: { [Op.lt]: earlier(clock.now(), DEVICE_KNOWN_FOR_MS) } };
    await db.KnownDevice.destroy({ where: forgotten });
    await db.TripShare.destroyDead();
    await db.ReceiptLink.destroy(expired);
    await db.Quote.destroyUnbooked(yesterday);
    await db.callers.destroyUnbooked(yesterday);
  }

  return { eraseWithin, eraseDueAccounts, sweepLeftovers };
}
