import { momentAt, plusDays } from '@tyari/common/cityTime.js';
import { Refusal } from './refusal.js';

// A range of days includes both of its ends.

export function* eachDay({ from, to }) {
  for (let day = from; day <= to; day = plusDays(day, 1)) yield day;
}

/** The moments `since` and `until` that bound a range. An end that is not given stays open. */
export function spanOf({ from, to }, mostDays) {
  const refuse = (problem, limit) => new Refusal('invalid_input', { field: 'to', problem, limit });
  if (from > to) throw refuse('range_reversed');
  if (mostDays && to >= plusDays(from, mostDays)) throw refuse('range_too_long', mostDays);

  return {
    since: from && momentAt(from),
    until: to && momentAt(plusDays(to, 1)),
  };
}
