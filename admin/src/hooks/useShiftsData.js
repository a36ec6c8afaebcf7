import { today } from '../services/serverClock.js';
import { driverFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useDayRange } from './useDayRange.js';
import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';

export function useShiftsData() {
  const range = useDayRange([driverFilter(useChoices('drivers'))]);
  const { days, filters } = range;
  // Asked with no date, the server adds the shifts that still run from last night.
  const isToday = days.from === today() && days.to === today();
  const query = { ...(!isToday && days), ...filters.values };

  return { ...range, list: usePagedList('/ops/shifts', 'shifts', query, KEPT_FRESH) };
}
