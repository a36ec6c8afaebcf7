import { localDay, momentAt, UTC_OFFSET_HOURS, wallClockAt } from './cityTime.js';
import { DAY, HOUR, MINUTE } from './limits.js';

// Longer than any ride in town, so a colleague who is due later cannot be kept waiting.
const COLLEAGUE_DUE_WITHIN_MS = 2 * HOUR;
const SUNDAY = 7;

const msIntoDay = (time) => time.slice(0, 2) * HOUR + time.slice(3) * MINUTE;

/**
 * The newest stretch of a driver's fixed hours that began at or before a moment. It may be over.
 * Hours that end before they start run through midnight, and belong to the day on which they start.
 */
export function latestWorkPeriod({ start, end, days }, moment) {
  // Plain sums, since dispatch asks this of every shared car.
  const sinceMidnight = (+moment + UTC_OFFSET_HOURS * HOUR) % DAY;
  const lengthMs = (msIntoDay(end) - msIntoDay(start) + DAY) % DAY;
  for (let daysAgo = 0; daysAgo <= 7; daysAgo++) {
    const startMs = moment - sinceMidnight - daysAgo * DAY + msIntoDay(start);
    if (startMs <= moment && days.includes(wallClockAt(startMs).getDay() || SUNDAY)) {
      return { startsAt: new Date(startMs), endsAt: new Date(startMs + lengthMs) };
    }
  }
}

/** An absence, `{ from, to }`, covers the fixed hours that start on any of its days. */
export const isAbsentFor = ({ startsAt }, absences) =>
  absences.some(({ from, to }) => from <= localDay(startsAt) && localDay(startsAt) <= to);

/** The fixed hours that a driver starts on a day, or null if they are off or absent then. */
export function duePeriodOn(day, { hours, absences }) {
  const period = latestWorkPeriod(hours, momentAt(day, hours.start));
  return localDay(period.startsAt) === day && !isAbsentFor(period, absences) ? period : null;
}

/** The end of the fixed hours that a running shift falls in, or null for a shift outside them. */
export function endOfHours(hours, startedAt, now) {
  const period = hours && latestWorkPeriod(hours, now);
  return period?.endsAt > new Date(startedAt) ? period.endsAt : null;
}

/**
 * When a driver's hours are over and one of the car's other drivers is due, or null. A colleague
 * who is absent, or has already ended a shift in those hours, is not expected.
 */
export function handoverTime({ hours, startedAt, colleagues }, now) {
  const end = endOfHours(hours, startedAt, now);
  const horizon = new Date(now.getTime() + COLLEAGUE_DUE_WITHIN_MS);
  if (!end || end > horizon) return null;
  const dueTimes = colleagues.flatMap((colleague) => {
    const { startsAt, endsAt } = latestWorkPeriod(colleague.hours, horizon);
    if (isAbsentFor({ startsAt }, colleague.absences)) return [];
    return endsAt > Math.max(end, now) && new Date(colleague.endedAt) <= startsAt ? startsAt : [];
  });
  return dueTimes.length > 0 ? new Date(Math.max(end, Math.min(...dueTimes))) : null;
}
