import { DAY, TRACK_KEPT_DAYS } from '@tyari/common/limits.js';
import { earlier } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { trackView } from '../../views/track.view.js';
import { isAccurate } from '../fleet/fixQuality.js';

/** Rides' driven tracks. A live fix joins its track in the statement that moves the car. */
export function createTrackService({ db, clock, opsLog, trackAlerts }) {
  const keptSince = () => earlier(clock.now(), TRACK_KEPT_DAYS * DAY);

  /** Takes the fixes that a phone kept while it had no signal. They do not move the car. */
  async function addLateFixes({ id: driverId }, { id: rideId, fixes }) {
    const where = { rideId, driverId };
    if ((await db.RideEvent.count({ where })) === 0) throw new Refusal('not_found');
    const isSound = (fix) => isAccurate(fix) && fix.at > keptSince() && fix.at <= clock.now();
    await db.tracks.addLateFixes({ ...where, fixes: fixes.filter(isSound) });
    await trackAlerts.review(rideId);
  }

  /** Logs the reading before it gives anything away. */
  async function read(actor, rideId, { isExport = false } = {}) {
    const ride = await db.tracks.read(rideId);
    if (!ride) throw new Refusal('not_found');
    if (ride.points.length === 0) return { track: [], taps: [] };
    await opsLog.record(actor, isExport ? 'ride.track_exported' : 'ride.track_read', {
      id: rideId,
    });
    return trackView(ride);
  }

  async function sweep() {
    await db.tracks.destroyBegunBefore(keptSince());
    await db.tracks.forgetCancelledTrips(clock.now());
  }

  return { addLateFixes, read, sweep };
}
