import { isBatteryLow } from '@tyari/common/battery.js';
import { obstacleOf } from '../dispatch/eligibility.js';
import { isLongDoubted } from './fixQuality.js';

function warningFor(car, now) {
  const doubtedSince = isLongDoubted(car, now) ? car.doubtedSince : null;
  return obstacleOf({ ...car, doubtedSince }, now) ?? (isBatteryLow(car) ? 'battery_low' : null);
}

/** Tells drivers that rides have stopped or soon will, since their phone may be locked. */
export function createCarWarningService({ db, bus, clock, notifier }) {
  async function sendDue() {
    const now = clock.now();
    for (const { driverId, lastWarning, ...car } of await db.Driver.readWaitingCars(now)) {
      const warning = warningFor(car, now);
      if (warning === lastWarning) continue;
      // Of all servers, the one that makes this change sends the warning.
      const where = { userId: driverId, lastWarning };
      const [changed] = await db.Driver.update({ lastWarning: warning }, { where });
      if (!changed) continue;
      await bus.publish('shift', { driverId });
      await notifier.withdraw({ userId: driverId, event: `car_${lastWarning}` });
      if (warning) await notifier.send({ userId: driverId, event: `car_${warning}` });
    }
  }

  return { sendDue };
}
