import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { duePeriodOn } from '@tyari/common/shiftHours.js';
import { round } from 'es-toolkit/math';
import { later } from '../../utils/clock.js';
import { eachDay, spanOf } from '../../utils/dayRange.js';

const HOURS = 7 * 24;
const STEP_MS = 5 * MINUTE;
const STEPS_PER_HOUR = HOUR / STEP_MS;
const NO_RIDES = { booked: 0, noDriver: 0, waitSeconds: null };

const byHourIndex = (rows) => new Map(rows.map((row) => [row.hourIndex, row]));

const isEmployedFor = ({ startsAt, endsAt }, { joinedAt, leftAt }) =>
  endsAt > joinedAt && (!leftAt || startsAt < leftAt);

/** The average number of cars due in each hour. A car that two drivers are due in counts once. */
function rosteredCars(drivers, { from, to }, since) {
  const carsAtStep = Array.from({ length: HOURS * STEPS_PER_HOUR }, () => new Set());
  const stepOf = (moment) => Math.max(0, Math.round((moment - since) / STEP_MS));

  // The night before the first day runs on into it.
  for (const day of eachDay({ from: plusDays(from, -1), to })) {
    for (const driver of drivers) {
      const period = duePeriodOn(day, driver);
      if (!period || !isEmployedFor(period, driver)) continue;
      const steps = carsAtStep.slice(stepOf(period.startsAt), stepOf(period.endsAt));
      for (const cars of steps) cars.add(driver.vehicleId);
    }
  }

  const averages = Array(HOURS).fill(0);
  for (const [step, cars] of carsAtStep.entries()) {
    averages[Math.floor(step / STEPS_PER_HOUR)] += cars.size / STEPS_PER_HOUR;
  }
  return averages;
}

export function createWeekService({ db, clock }) {
  /** Demand against cars in each hour of the seven days up to `to`. */
  async function read({ to = localDay(clock.now()) }) {
    const now = clock.now();
    const days = { from: plusDays(to, -6), to };
    const span = spanOf(days);
    const [rides, work, drivers] = await Promise.all([
      db.week.readRidesByHour(span).then(byHourIndex),
      db.week.readWorkByHour(span, now).then(byHourIndex),
      db.week.readRoster(),
    ]);

    const hours = rosteredCars(drivers, days, span.since).map((rostered, hourIndex) => {
      const startsAt = later(span.since, hourIndex * HOUR);
      const passedMs = Math.min(now - startsAt, HOUR);
      const workedMs = (work.get(hourIndex)?.seconds ?? 0) * SECOND;
      const { booked, noDriver, waitSeconds } = rides.get(hourIndex) ?? NO_RIDES;
      return {
        day: localDay(startsAt),
        hour: hourIndex % 24,
        booked,
        noDriver,
        waitSeconds,
        carsRostered: round(rostered, 1),
        carsWorking: passedMs > 0 ? round(workedMs / passedMs, 1) : null,
      };
    });
    return { ...days, hours };
  }

  return { read };
}
