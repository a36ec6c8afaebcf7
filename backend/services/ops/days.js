import { tz } from '@date-fns/tz';
import { TIME_ZONE } from '@tyari/common/city.js';
import { shiftDay } from '@tyari/common/days.js';
import { parseISO } from 'date-fns/parseISO';
import { Refusal } from '../../utils/refusal.js';

// A day is a Paramaribo date, such as `2027-01-31`. A range of days includes both of its ends.

const midnightOf = (day) => parseISO(day, { in: tz(TIME_ZONE) });

export function* eachDay({ from, to }) {
  for (let day = from; day <= to; day = shiftDay(day, 1)) yield day;
}

/** The moments `since` and `until` that bound a range. An end that is not given stays open. */
export function spanOf({ from, to }, mostDays) {
  const refuse = (problem) => new Refusal('invalid_input', { field: 'to', problem });
  if (from > to) throw refuse('the last day lies before the first');
  if (mostDays && to >= shiftDay(from, mostDays)) throw refuse(`choose at most ${mostDays} days`);

  return {
    since: from && new Date(midnightOf(from)),
    until: to && new Date(midnightOf(shiftDay(to, 1))),
  };
}
