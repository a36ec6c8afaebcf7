import { localDay, momentAt, plusDays, weekdayOf } from './cityTime.js';

/**
 * The newest stretch of a driver's fixed hours that began at or before a moment. It may be over.
 * Hours that end before they start run through midnight, and belong to the day on which they start.
 */
export function latestWorkPeriod({ start, end, days }, moment) {
  const today = localDay(moment);
  for (let daysAgo = 0; daysAgo <= 7; daysAgo++) {
    const day = plusDays(today, -daysAgo);
    const startsAt = momentAt(day, start);
    if (days.includes(weekdayOf(day)) && startsAt <= moment) {
      return { startsAt, endsAt: momentAt(end > start ? day : plusDays(day, 1), end) };
    }
  }
}
