import { keepPreviousData } from '@tanstack/react-query';
import { today } from '../services/serverClock.js';
import { KEPT_FRESH, useServerData } from './useServerData.js';
import { useUrlFilters } from './useUrlFilters.js';

export function useTodayData() {
  const filters = useUrlFilters(['day']);
  const query = useServerData('/ops/figures', filters.values, {
    ...KEPT_FRESH,
    placeholderData: keepPreviousData,
  });
  const day = filters.values.day ?? today();

  return {
    query,
    day,
    isToday: day === today(),
    // Today stays out of the URL, so that a page left open moves on at midnight.
    setDay: (chosen) => filters.set({ day: chosen === today() ? '' : chosen }),
  };
}
