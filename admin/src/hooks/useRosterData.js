import { t } from '../services/i18n.js';
import { optionsOf, searchFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const FILTERS = [
  searchFilter(t('drivers.searchHint')),
  {
    name: 'status',
    label: t('common.show'),
    any: t('drivers.filter.active'),
    options: optionsOf({
      on_shift: t('drivers.filter.onShift'),
      unchecked: t('drivers.filter.unchecked'),
      deactivated: t('common.deactivated'),
    }),
  },
];

export const useRosterData = () => ({
  ...useFilteredList('/ops/drivers', 'drivers', FILTERS),
  cars: useChoices('vehicles'),
});
