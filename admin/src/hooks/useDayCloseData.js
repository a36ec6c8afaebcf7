import { ENTRY_KINDS } from '@tyari/common/ledger.js';
import { t } from '../services/i18n.js';
import { driverFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useDayRange } from './useDayRange.js';
import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';

const KIND_FILTER = {
  name: 'kind',
  label: t('common.show'),
  any: t('dayClose.entries.filter.all'),
  options: ENTRY_KINDS.map((value) => ({ value, label: t(`payment.kind.${value}`) })),
};

export function useDayCloseData() {
  const { days, setDays, filters } = useDayRange([
    driverFilter(useChoices('drivers')),
    KIND_FILTER,
  ]);
  // Adding up weeks again after every ride would be wasteful.
  const options = days.from === days.to ? KEPT_FRESH : {};
  const entryQuery = { ...days, ...filters.values };

  return {
    days,
    setDays,
    takings: usePagedList('/ops/day-close', 'takings', days, options),
    entries: usePagedList('/ops/day-close/entries', 'entries', entryQuery, options),
    entryFilters: filters,
  };
}
