import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { earlier } from '../../utils/clock.js';
import { canDoRide, NO_DRIVE } from '../dispatch/eligibility.js';

// Dispatch needs a moment for any booking, which is no cause for an alert.
const WAITING_AFTER_MS = 10 * SECOND;
// By then the rider has found another way.
const DROPPED_FOR_MS = 15 * MINUTE;

const NO_DRIVER = { driverId: null, driverName: null };

const riderAlert =
  (kind) =>
  ({ isStranded, rideId, status, since, riderName, riderPhone }) => ({
    kind: isStranded ? 'rider_stranded' : kind,
    ...{ rideId, status, since, riderName, riderPhone },
    ...NO_DRIVER,
  });

/** Alerts about rides that lack a car or have lost one, the most urgent first. */
export function createUnservedAlertService({ db }) {
  async function droppedNeedlessly(now) {
    const dropped = await db.Ride.readDropped(earlier(now, DROPPED_FOR_MS));
    const cars = dropped.length > 0 ? await db.Driver.findFree(now) : [];
    return dropped.filter(
      (ride) =>
        ride.isStranded || cars.some((car) => canDoRide({ car, ride, drive: NO_DRIVE, now })),
    );
  }

  async function list(now) {
    const [waiting, dropped, charges] = await Promise.all([
      db.Ride.readWaiting(earlier(now, WAITING_AFTER_MS)),
      droppedNeedlessly(now),
      db.Ride.readChargedByReplacedCar(),
    ]);
    return [
      ...waiting.map(riderAlert('rider_waiting')),
      ...dropped.map(riderAlert('ride_declined')),
      ...charges.map((charge) => ({ kind: 'charged_after_replacement', ...charge })),
    ];
  }

  return { list };
}
