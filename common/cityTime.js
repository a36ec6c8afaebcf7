import { UTCDateMini } from '@date-fns/utc/date/mini';
import { getISODay } from 'date-fns/getISODay';
import { DAY, HOUR } from './limits.js';

// A "day" is a date in Paramaribo, such as `2027-01-31`, and a "time" is `07:30` on its clocks.

/** Suriname has no summer time. A zone's name would need more of Intl than phones have. */
export const UTC_OFFSET_HOURS = -3;

/** A date whose hours, day and month are those that Paramaribo's clocks show at the moment. */
export const wallClockAt = (moment) =>
  new UTCDateMini(new Date(moment).getTime() + UTC_OFFSET_HOURS * HOUR);

export const momentAt = (day, time = '00:00') =>
  new Date(Date.parse(`${day}T${time}Z`) - UTC_OFFSET_HOURS * HOUR);

export const localDay = (moment) => wallClockAt(moment).toISOString().split('T')[0];

/** A "month" is one such as `2027-01`. */
export const localMonth = (moment) => localDay(moment).slice(0, 7);

export function plusMonths(month, count) {
  const first = new Date(month);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export const daysOfMonth = (month) => ({
  from: `${month}-01`,
  to: plusDays(`${plusMonths(month, 1)}-01`, -1),
});

export const plusDays = (day, count) => localDay(momentAt(day).getTime() + count * DAY);

/** `today` or `tomorrow`, if the moment falls on one of them. */
export const nearDayOf = (moment, today) =>
  ({ [today]: 'today', [plusDays(today, 1)]: 'tomorrow' })[localDay(moment)];

/** From 1, Monday, to 7. */
export const weekdayOf = (day) => getISODay(wallClockAt(momentAt(day)));
