import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';
import { useUrlFilters } from './useUrlFilters.js';

/** The data of a page that is one table under filter `fields`. Unset ones take their `defaults`. */
export function useFilteredList(path, name, fields, defaults) {
  const filters = { ...useUrlFilters(fields.map((field) => field.name)), fields };
  return {
    filters,
    list: usePagedList(path, name, { ...defaults, ...filters.values }, KEPT_FRESH),
  };
}
