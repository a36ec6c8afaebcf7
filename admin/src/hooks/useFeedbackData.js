import { MOST_STARS } from '@tyari/common/limits.js';
import { DATE_FILTERS, driverFilter, optionsOf } from '../utils/filterFields.js';
import { counted } from '../utils/format.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const STAR_OPTIONS = Array.from({ length: MOST_STARS }, (_, index) => ({
  value: index + 1,
  label: counted(index + 1, 'star'),
}));

const HANDLED_OPTIONS = optionsOf({ false: 'Not handled', true: 'Handled' });

export const useFeedbackData = () =>
  useFilteredList('/ops/feedback', 'feedback', [
    { name: 'stars', label: 'Stars', any: 'Any rating', options: STAR_OPTIONS },
    driverFilter(useChoices('drivers')),
    { name: 'handled', label: 'Show', any: 'Handled or not', options: HANDLED_OPTIONS },
    ...DATE_FILTERS,
  ]);
