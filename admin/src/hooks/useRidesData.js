import { DATE_FILTERS, driverFilter, searchFilter } from '../utils/filterFields.js';
import { RIDE_STATUS } from '../utils/rideStatuses.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Under way' },
  ...Object.entries(RIDE_STATUS).map(([value, { label }]) => ({ value, label })),
];

export const useRidesData = () =>
  useFilteredList('/ops/rides', 'rides', [
    searchFilter('Phone, receipt, plate, name or place'),
    { name: 'status', label: 'Status', any: 'Any status', options: STATUS_OPTIONS },
    driverFilter(useChoices('drivers')),
    ...DATE_FILTERS,
  ]);
