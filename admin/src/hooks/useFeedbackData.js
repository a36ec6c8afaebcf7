import { MOST_STARS } from '@tyari/common/limits.js';
import { t } from '../services/i18n.js';
import { DATE_FILTERS, driverFilter, optionsOf } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const STAR_OPTIONS = Array.from({ length: MOST_STARS }, (_, index) => ({
  value: index + 1,
  label: t('common.stars', { count: index + 1 }),
}));

const HANDLED_OPTIONS = optionsOf({ false: t('feedback.notHandled'), true: t('feedback.handled') });

export const useFeedbackData = () =>
  useFilteredList('/ops/feedback', 'feedback', [
    {
      name: 'stars',
      label: t('feedback.stars'),
      any: t('feedback.anyRating'),
      options: STAR_OPTIONS,
    },
    driverFilter(useChoices('drivers')),
    {
      name: 'handled',
      label: t('common.show'),
      any: t('feedback.handledOrNot'),
      options: HANDLED_OPTIONS,
    },
    ...DATE_FILTERS,
  ]);
