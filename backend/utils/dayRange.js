import { localDay, momentAt, plusDays } from '@tyari/common/cityTime.js';
import { LONGEST_REPORT_DAYS } from '@tyari/common/limits.js';
import { Refusal } from './refusal.js';

// A range of days includes both of its ends.

export function* eachDay({ from, to }) {
  for (let day = from; day <= to; day = plusDays(day, 1)) yield day;
}

export function checkRange({ from, to }, mostDays) {
  const refuse = (problem, limit) => new Refusal('invalid_input', { field: 'to', problem, limit });
  if (from > to) throw refuse('range_reversed');
  if (mostDays && to >= plusDays(from, mostDays)) throw refuse('range_too_long', mostDays);
}

/** The moments `since` and `until` that bound a range. An end that is not given stays open. */
export function spanOf({ from, to }, mostDays) {
  checkRange({ from, to }, mostDays);
  return {
    since: from && momentAt(from),
    until: to && momentAt(plusDays(to, 1)),
  };
}

/** The `days` and `span` that a report covers. One date alone means that day, and none means today. */
export function reportPeriod({ from, to }, now) {
  const last = to ?? from ?? localDay(now);
  const days = { from: from ?? last, to: last };
  return { days, span: spanOf(days, LONGEST_REPORT_DAYS) };
}
