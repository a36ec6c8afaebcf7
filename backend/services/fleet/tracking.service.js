import { encodeRoute } from '@tyari/common/geo.js';
import { DAY, ETA_ROUTED_EVERY_MS, SECOND } from '@tyari/common/limits.js';
import pLimit from 'p-limit';
import { backdated, earlier } from '../../utils/clock.js';
import { isAccurate, isNullIsland } from './fixQuality.js';

// Below the age at which a marker goes stale, so a phone whose clock is wrong can't freeze its car.
const OLDEST_FIX_MS = 45 * SECOND;

// The engine shares Node's thread pool, and quotes and dispatch must not queue behind ETAs.
const ETAS_ROUTED_AT_ONCE = 1;

export function createTrackingService({ db, bus, clock, background, roads, cancelledTrips }) {
  const limitRouting = pLimit(ETAS_ROUTED_AT_ONCE);
  const etaDueBefore = () => earlier(clock.now(), ETA_ROUTED_EVERY_MS);

  /** The approach is the car's way to the pickup. Saves and announces it, and gives the drive. */
  async function routeApproach({ rideId, riderId, driverId }, car, pickup) {
    const drive = await limitRouting(() => roads.trip(car, pickup));
    if (!drive) return null;
    await db.Ride.saveApproach({ rideId, driverId, geometry: encodeRoute(drive.points) });
    // A long line would not fit in a NOTIFY, so each server reads it from the ride.
    await bus.publish('approach', { rideId, riderId, driverId });
    return drive;
  }

  /** Dispatch has supplied the first ETA, so this is the only request of the ride's first 30 s. */
  async function routeFirstApproach({ id: rideId, riderId, driverId }) {
    const claim = await db.Ride.claimFirstApproach({ rideId, driverId });
    if (!claim) return;
    const { pickup, ...car } = claim;
    await routeApproach({ rideId, riderId, driverId }, car, pickup);
  }

  async function refreshEta(event) {
    const { rideId } = event.position;
    const leg = await db.Ride.claimEta({
      rideId,
      driverId: event.driverId,
      now: clock.now(),
      routedBefore: etaDueBefore(),
    });
    if (!leg) return;
    const drive = leg.isApproach
      ? await routeApproach({ ...event, rideId }, event.position, leg.target)
      : await limitRouting(() => roads.drive(event.position, leg.target));
    if (!drive) return;
    const position = await db.Ride.saveEta(rideId, leg.version, drive.seconds);
    if (position) await bus.publish('location', { ...event, position });
  }

  /** Passes a driver's position on at once. A fresh ETA, when one is due, follows it. */
  async function recordFix(driverId, { lat, lng, heading = null, accuracy = 0, ageMs = 0 }) {
    const agedAtMost = (ms) => backdated(clock.now(), ageMs, ms);
    const fix = { lat, lng, heading, recordedAt: agedAtMost(OLDEST_FIX_MS) };
    const quality = {
      accuracy,
      isAccurate: isAccurate({ lat, lng, accuracy }),
      offRoad: isNullIsland(fix),
    };
    const { onShift, moved, offRoad, isDoubted, wasDoubted, wasSilent, ...ride } =
      await db.Driver.recordFix(driverId, { ...fix, ...quality, takenAt: agedAtMost(DAY) });
    const { rideId, riderId, etaSeconds, etaRoutedAt, cancelledTrip } = ride;

    if (moved) {
      const event = { riderId, driverId, offRoad, position: { rideId, ...fix, etaSeconds } };
      await bus.publish('location', event);
      if (etaSeconds !== null && !offRoad && etaRoutedAt <= etaDueBefore()) {
        background.run('ETA', () => refreshEta(event));
      }
    }
    if (cancelledTrip && moved && quality.isAccurate) {
      background.run('cancelled trip', () => cancelledTrips.follow(driverId, cancelledTrip, fix));
    }
    if (wasSilent || isDoubted !== wasDoubted) await bus.publish('shift', { driverId });
    return { onShift, onRide: rideId !== null, ...(isDoubted && { doubted: true }) };
  }

  bus.on('ride', (ride) => {
    if (ride.status === 'assigned') background.run('approach', () => routeFirstApproach(ride));
  });

  return { recordFix };
}
