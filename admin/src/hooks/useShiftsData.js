import { today } from '../services/serverClock.js';
import { driverFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';
import { useUrlFilters } from './useUrlFilters.js';

export function useShiftsData() {
  const url = useUrlFilters(['from', 'to', 'driverId']);
  const { to = today(), from = to, ...values } = url.values;
  // Asked with no date, the server adds the shifts that still run from last night.
  const query = from === today() && to === from ? values : { from, to, ...values };

  return {
    days: { from, to },
    setDays: url.set,
    list: usePagedList('/ops/shifts', 'shifts', query, KEPT_FRESH),
    filters: {
      fields: [driverFilter(useChoices('drivers'))],
      values,
      set: url.set,
      clear: () => url.set({ driverId: '' }),
    },
  };
}
