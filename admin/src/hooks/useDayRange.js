import { today } from '../services/serverClock.js';
import { useUrlFilters } from './useUrlFilters.js';

/** A page's range of days, today at first, and filter `fields` whose clearing keeps the range. */
export function useDayRange(fields) {
  const names = fields.map(({ name }) => name);
  const { values: inUrl, set } = useUrlFilters(['from', 'to', ...names]);
  const { to = today(), from = to, ...values } = inUrl;
  const clear = () => set(Object.fromEntries(names.map((name) => [name, ''])));

  return { days: { from, to }, setDays: set, filters: { fields, values, set, clear } };
}
