import { SECOND } from '@tyari/common/limits.js';
import { isAccurate } from '../fleet/fixQuality.js';
import { isPlaced, legsOf } from '../tracks/trackPoints.js';

const STARTED_BY = { arrive: 'accept', end: 'start' };

/** A null heading tells the engine that this is a car on the road, and not a pin beside it. */
const carAt = (tap) =>
  isPlaced(tap) && isAccurate(tap) && { lat: tap.lat, lng: tap.lng, heading: null };

/**
 * The drive that a driver's tap ended, to the pickup or to the destination, or null if an end of it
 * is unknown. It runs between the taps, since a rider may get out before the pin.
 */
export function driveEndedBy({ step, driverId }, ride) {
  const leg = legsOf(ride).findLast((each) => each.driverId === driverId);
  const tapOf = (wanted) => leg?.points.findLast(({ kind }) => kind === wanted);
  const [first, last] = [tapOf(STARTED_BY[step]), tapOf(step)];
  if (!first || !last) return null;

  const isTrip = step === 'end';
  const from = carAt(first) || (isTrip && leg.pickup[0]);
  const to = carAt(last) || (isTrip && ride.dropoff);
  const actualSeconds = (last.at - first.at) / SECOND;
  return from && to ? { from, to, startedAt: first.at, endedAt: last.at, actualSeconds } : null;
}
