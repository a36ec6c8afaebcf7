import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { MINUTE } from '@tyari/common/limits.js';
import { duePeriodOn } from '@tyari/common/shiftHours.js';
import { earlier } from '../../utils/clock.js';
import { eachDay } from '../../utils/dayRange.js';

// While a driver is only this late, naming the shift after theirs would turn riders away.
const STILL_EXPECTED_MS = 30 * MINUTE;

function firstStartAfter(moment, drivers) {
  const from = localDay(moment);
  for (const day of eachDay({ from, to: plusDays(from, 7) })) {
    const starts = drivers
      .map((driver) => duePeriodOn(day, driver)?.startsAt)
      .filter((startsAt) => startsAt > moment);
    if (starts.length > 0) return new Date(Math.min(...starts));
  }
  return null;
}

export function createNextShiftService({ db, clock }) {
  /** With no one on shift, when the next driver is due. Otherwise, or if unknown, null. */
  async function carsExpectedAt() {
    if (await db.Driver.count({ where: { onShift: true } })) return null;
    const now = clock.now();
    const drivers = (await db.Reservation.readAbleDrivers(now)).filter(({ hours }) => hours);
    const first = firstStartAfter(earlier(now, STILL_EXPECTED_MS), drivers);
    return first > now ? first : null;
  }

  return { carsExpectedAt };
}
