import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { TIME_ZONE } from './city.js';

function atClockTime(day, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime());
}

/**
 * The newest stretch of a driver's fixed hours that began at or before a moment. It may be over.
 * Hours that end before they start run through midnight, and belong to the day on which they start.
 */
export function latestWorkPeriod({ start, end, days }, moment) {
  const today = new TZDate(moment, TIME_ZONE);
  return Array.from({ length: 8 }, (_, daysAgo) => addDays(today, -daysAgo))
    .filter((day) => days.includes(getISODay(day)))
    .map((day) => ({
      startsAt: atClockTime(day, start),
      endsAt: atClockTime(end > start ? day : addDays(day, 1), end),
    }))
    .find((period) => period.startsAt <= moment);
}
