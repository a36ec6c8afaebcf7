import { optionsOf, searchFilter } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const FILTERS = [
  searchFilter('Name, phone or plate'),
  {
    name: 'status',
    label: 'Show',
    any: 'All active',
    options: optionsOf({
      on_shift: 'On shift',
      unchecked: 'Checks missing',
      deactivated: 'Deactivated',
    }),
  },
];

export const useRosterData = () => ({
  ...useFilteredList('/ops/drivers', 'drivers', FILTERS),
  cars: useChoices('vehicles'),
});
