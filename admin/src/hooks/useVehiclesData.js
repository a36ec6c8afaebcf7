import { optionsOf, searchFilter } from '../utils/filterFields.js';
import { useFilteredList } from './useFilteredList.js';

export const useVehiclesData = () =>
  useFilteredList('/ops/vehicles', 'vehicles', [
    searchFilter('Plate, model or colour'),
    {
      name: 'status',
      label: 'Show',
      any: 'In service',
      options: optionsOf({ retired: 'Retired' }),
    },
  ]);
