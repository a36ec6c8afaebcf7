import { AT_DESTINATION_WITHIN_METRES, MINUTE, SECOND } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { endsOf, hasBeenAtPickup, isAt, metresFrom } from './trackPoints.js';

const TIME_TO_PICK_UP_MS = 20 * MINUTE;
const SLOW_TRIP_FACTOR = 2;

/**
 * Notices a car that drives the trip of a ride that was just cancelled. No track is kept between
 * rides, so each fix is compared with the trip's ends, and all that is noted is "was at the pickup".
 */
export function createCancelledTripService({ db, clock }) {
  async function watch({ id: rideId, riderId, driverId }, transaction) {
    const ride = await db.tracks.read(rideId, transaction);
    const ends = endsOf(ride);
    // A car that merely pulls away from the pickup would pass a destination this near.
    if (metresFrom(ride.pickup, ends.dropoff) < AT_DESTINATION_WITHIN_METRES) return;
    const cancelledTrip = {
      rideId,
      riderId,
      ...ends,
      wasAtPickup: hasBeenAtPickup(ride, driverId),
      until: later(clock.now(), TIME_TO_PICK_UP_MS + SLOW_TRIP_FACTOR * ride.tripSeconds * SECOND),
    };
    await db.Driver.update({ cancelledTrip }, { where: { userId: driverId }, transaction });
  }

  const stopWatching = (driverId, transaction) =>
    db.Driver.update({ cancelledTrip: null }, { where: { userId: driverId }, transaction });

  /** `trip` is what `watch` left with the driver. */
  async function follow(driverId, trip, fix) {
    const { rideId, wasAtPickup } = trip;
    const now = clock.now();
    if (now > new Date(trip.until) || !isAt(fix, wasAtPickup ? trip.dropoff : trip.pickup)) return;
    await db.transaction(async (transaction) => {
      const [isStillWatched] = await db.Driver.update(
        { cancelledTrip: wasAtPickup ? null : { ...trip, wasAtPickup: true } },
        { where: { userId: driverId, cancelledTrip: { rideId } }, transaction },
      );
      if (!isStillWatched || !wasAtPickup) return;
      const alert = { rideId, driverId, kind: 'cancelled_trip_driven', since: now };
      await db.TrackAlert.raise(alert, transaction);
    });
  }

  return { watch, stopWatching, follow };
}
