import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';
import { useUrlFilters } from './useUrlFilters.js';

/** The data of a page that is one table under a row of filter `fields`. */
export function useFilteredList(path, name, fields) {
  const filters = { ...useUrlFilters(fields.map((field) => field.name)), fields };
  return { filters, list: usePagedList(path, name, filters.values, KEPT_FRESH) };
}
