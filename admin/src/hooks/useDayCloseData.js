import { ENTRY_KINDS } from '@tyari/common/ledger.js';
import { t } from '../services/i18n.js';
import { today } from '../services/serverClock.js';
import { driverFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH } from './useServerData.js';
import { useUrlFilters } from './useUrlFilters.js';

const KIND_FILTER = {
  name: 'kind',
  label: t('common.show'),
  any: t('dayClose.entries.filter.all'),
  options: ENTRY_KINDS.map((value) => ({ value, label: t(`payment.kind.${value}`) })),
};

export function useDayCloseData() {
  const url = useUrlFilters(['from', 'to', 'driverId', 'kind']);
  const { to = today(), from = to, ...entryValues } = url.values;
  const days = { from, to };
  // Adding up weeks again after every ride would be wasteful.
  const options = from === to ? KEPT_FRESH : {};

  return {
    days,
    setDays: url.set,
    takings: usePagedList('/ops/day-close', 'takings', days, options),
    entries: usePagedList(
      '/ops/day-close/entries',
      'entries',
      { ...days, ...entryValues },
      options,
    ),
    entryFilters: {
      fields: [driverFilter(useChoices('drivers')), KIND_FILTER],
      values: entryValues,
      set: url.set,
      clear: () => url.set({ driverId: '', kind: '' }),
    },
  };
}
