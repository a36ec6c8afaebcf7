import { t } from '../services/i18n.js';
import { DATE_FILTERS, driverFilter, searchFilter } from '../utils/filterFields.js';
import { RIDE_STATUS } from '../utils/rideStatuses.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const STATUS_OPTIONS = [
  { value: 'open', label: t('rides.open') },
  ...Object.entries(RIDE_STATUS).map(([value, { label }]) => ({ value, label })),
];

export const useRidesData = () =>
  useFilteredList('/ops/rides', 'rides', [
    searchFilter(t('rides.searchHint')),
    {
      name: 'status',
      label: t('common.status'),
      any: t('rides.anyStatus'),
      options: STATUS_OPTIONS,
    },
    driverFilter(useChoices('drivers')),
    ...DATE_FILTERS,
  ]);
