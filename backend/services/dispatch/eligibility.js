import { MINUTE, SECOND, SHORTEST_TRIP_METRES } from '@tyari/common/limits.js';

/** How long a colleague may be kept waiting for the car. */
const HANDOVER_GRACE_MS = 15 * MINUTE;
export const BOARDING_AND_PAYING_MS = 2 * MINUTE;

const hasRangeFor = ({ spareMetres }, metres) => metres <= (spareMetres ?? Infinity);

function hasTimeFor({ handoverAt, freeAt }, { pickupAt, tripSeconds }, driveSeconds, now) {
  if (!handoverAt) return true;
  const startsAt = Math.max(Math.max(now, freeAt ?? 0) + driveSeconds * SECOND, pickupAt ?? 0);
  return startsAt + tripSeconds * SECOND + BOARDING_AND_PAYING_MS - handoverAt <= HANDOVER_GRACE_MS;
}

/**
 * Whether a car may be given a ride whose pickup is `drive` away. Of the car it reads `spareMetres`,
 * its range above the reserve, `handoverAt` and `freeAt`; any that is missing bars nothing. A car
 * barred for one drive is barred for every longer one.
 */
export const canDoRide = ({ car, ride, drive, now }) =>
  !ride.barredDriverIds?.includes(car.driverId) &&
  hasRangeFor(car, drive.metres + ride.tripMetres) &&
  hasTimeFor(car, ride, drive.seconds, now);

/** Stands for a drive to the pickup that has not been routed. */
export const NO_DRIVE = { metres: 0, seconds: 0 };

/** Stands for a ride whose destination is not known yet. */
export const SHORTEST_RIDE = { tripMetres: SHORTEST_TRIP_METRES, tripSeconds: 0 };

/** Why a car can do no ride at all, or null. */
export function obstacleOf(car, now) {
  if (car.pausedByOps) return 'paused_by_ops';
  if (car.outOfService) return 'out_of_service';
  if (!hasRangeFor(car, SHORTEST_RIDE.tripMetres)) return 'battery';
  if (!hasTimeFor(car, SHORTEST_RIDE, 0, now)) return 'handover';
  return car.doubtedSince || car.offRoad ? 'position' : null;
}
