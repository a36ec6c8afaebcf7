import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { Refusal } from '../utils/refusal.js';
import { receiptPdf } from '../views/receiptPdf.view.js';
import { ridePageJson, rideView } from '../views/ride.view.js';
import { maySeeRide } from './moveRide.js';

/** Rides as each user may see them. */
export function createRideService({ db, clock, operation }) {
  async function readRow(user, rideId) {
    const row = await db.Ride.read(rideId);
    if (row && maySeeRide(user, row.summary)) return row;
    throw new Refusal('not_found');
  }

  const read = async (user, rideId) => rideView(await readRow(user, rideId), user.role);

  async function current(user) {
    const row = await db.Ride.readOpenOf(user);
    return row ? rideView(row, user.role) : null;
  }

  const historyJson = async (user, cursor) => ridePageJson(await db.Ride.readPageOf(user, cursor));

  async function drivenToday(driverId) {
    const midnight = momentAt(localDay(clock.now()));
    const [rides, summary] = await Promise.all([
      db.Ride.readDrivenSince(driverId, midnight),
      db.Payment.totalsSince(driverId, midnight),
    ]);
    return { rides, summary };
  }

  async function printReceipt(user, rideId) {
    const ride = rideView(await readRow(user, rideId), 'ops');
    if (!ride.receipt) throw new Refusal('not_found');
    const pdf = await receiptPdf(ride, await operation.current(), user.language);
    return { number: ride.receipt.number, pdf };
  }

  return { read, current, historyJson, drivenToday, printReceipt };
}
