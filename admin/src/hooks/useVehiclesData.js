import { t } from '../services/i18n.js';
import { optionsOf, searchFilter } from '../utils/filterFields.js';
import { useFilteredList } from './useFilteredList.js';

export const useVehiclesData = () =>
  useFilteredList('/ops/vehicles', 'vehicles', [
    searchFilter(t('vehicles.searchHint')),
    {
      name: 'status',
      label: t('common.show'),
      any: t('vehicles.filter.inService'),
      options: optionsOf({ retired: t('vehicles.filter.retired') }),
    },
  ]);
