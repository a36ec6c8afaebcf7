import { t } from '../services/i18n.js';
import { optionsOf, searchFilter } from '../utils/filterFields.js';
import { useFilteredList } from './useFilteredList.js';

const FILTERS = [
  searchFilter(t('vehicles.searchHint')),
  {
    name: 'status',
    label: t('common.show'),
    any: t('vehicles.filter.inFleet'),
    options: optionsOf({
      out_of_service: t('live.obstacle.out_of_service'),
      retired: t('vehicles.filter.retired'),
    }),
  },
  {
    name: 'sort',
    label: t('vehicles.sort.label'),
    any: t('vehicles.sort.battery'),
    options: optionsOf({ plate: t('vehicles.field.plate') }),
  },
];

export const useVehiclesData = () =>
  useFilteredList('/ops/vehicles', 'vehicles', FILTERS, { sort: 'battery' });
