import { SECOND } from '@tyari/common/limits.js';
import { lockRecord } from '../../models/locks.js';
import { paced } from '../../utils/paced.js';
import { findTrackAlerts } from './trackRules.js';

export const REVIEW_EVERY_MS = 30 * SECOND;

/** Alerts about where a car went. They outlast their cause, and stay until ops have checked them. */
export function createTrackAlertService({ db, clock, areas, opsLog, planningLease }) {
  async function review(rideId) {
    const ride = await db.tracks.read(rideId);
    if (ride.points.length === 0) return;
    for (const alert of findTrackAlerts(ride, await areas.active())) {
      await db.TrackAlert.raise({ rideId, ...alert });
    }
  }

  async function reviewTripsUnderWay() {
    if (!(await planningLease.isOurs())) return;
    const where = { isOpen: true, status: 'in_progress' };
    const trips = await db.Ride.findAll({ attributes: ['id'], where, raw: true });
    for await (const { id } of paced(trips)) await review(id);
  }

  const markChecked = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const alert = await lockRecord(db.TrackAlert, id, transaction);
      if (alert.checkedAt) return;
      await alert.update({ checkedAt: clock.now(), checkedById: actor.id }, { transaction });
      await opsLog.record(actor, 'ride.alert_checked', { id: alert.rideId }, transaction);
    });

  return { review, reviewTripsUnderWay, markChecked, listOf: db.TrackAlert.readOf };
}
