import { cachedUntilChanged } from '../../realtime/cachedUntilChanged.js';
import {
  applyUpdate,
  driveTimer,
  SHORTEST_TIMED_SECONDS,
  untrainedModel,
  updateFrom,
} from './driveTimeModel.js';
import { driveEndedBy } from './timedDrive.js';

/** Keeps the one model of drive times in the database, and a copy of it on each server. */
export function createDriveTimeService({ db, bus, clock, routeEngine, companySettings }) {
  const model = untrainedModel();

  async function catchUp(transaction) {
    applyUpdate(model, await db.driveTimes.readUpdateSince(model.drives, transaction));
    return model;
  }
  const cache = cachedUntilChanged(bus, catchUp, 'timing');

  /** Times drives that start now, or at a later moment. */
  async function timer(startsAt = clock.now()) {
    const [{ etaScale }] = await Promise.all([companySettings.current(), cache.read()]);
    return driveTimer(model, { at: startsAt.getTime(), etaScale });
  }

  /** The drive itself is not stored: it only moves the averages that it has a part in. */
  async function learnFromTap(tap) {
    const drive = driveEndedBy(tap, await db.tracks.read(tap.rideId));
    if (!drive || drive.actualSeconds < SHORTEST_TIMED_SECONDS) return;
    const route = await routeEngine.route(drive.from, drive.to);
    if (!route) return;
    const { etaScale } = await companySettings.current();

    await db.transaction(async (transaction) => {
      await db.driveTimes.lock(transaction);
      const update = updateFrom(await catchUp(transaction), { ...drive, ...route }, etaScale);
      if (!update) return;
      await db.driveTimes.save(update, transaction);
      await cache.announceChange(transaction);
    });
  }

  async function progress() {
    const { drives, trust } = await cache.read();
    return { drives, isInUse: trust > 0 };
  }

  return { timer, learnFromTap, progress };
}
