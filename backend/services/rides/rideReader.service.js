import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { Refusal } from '../../utils/refusal.js';
import {
  audienceOf,
  maySeeRide,
  replacedCarChargeView,
  rideSummaryView,
  rideView,
} from '../../views/ride.view.js';

/** Rides as each user may see them. */
export function createRideReaderService({ db, clock }) {
  async function read(user, rideId) {
    const row = await db.Ride.read(rideId);
    if (!row || !maySeeRide(user, row)) throw new Refusal('not_found');
    return rideView(row, audienceOf(user));
  }

  async function current(user) {
    const row = await db.Ride.readOpenOf(user);
    return row ? rideView(row, user.role) : null;
  }

  async function withOpenChargeQuestion(user) {
    if (user.role !== 'driver') return undefined;
    const where = { driverId: user.id, chargeQuestion: 'open' };
    const found = await db.Ride.findOne({
      attributes: ['id'],
      where,
      order: [['statusAt', 'DESC']],
    });
    return found && read(user, found.id);
  }

  async function history(user, cursor) {
    const { rows, nextCursor } = await db.Ride.readPageOf(user, cursor);
    return { rides: rows.map((row) => rideSummaryView(row, user.role)), nextCursor };
  }

  async function drivenToday(driverId) {
    const midnight = momentAt(localDay(clock.now()));
    const [rows, charges, summary] = await Promise.all([
      db.Ride.readDrivenSince(driverId, midnight),
      db.ReplacedCar.readChargedSince(driverId, midnight),
      db.ledger.readTotals({ driverId, since: midnight }),
    ]);
    return {
      rides: rows.map((row) => rideSummaryView(row, 'driver')),
      replacedCarCharges: charges.map(replacedCarChargeView),
      summary,
    };
  }

  return { read, current, withOpenChargeQuestion, history, drivenToday };
}
