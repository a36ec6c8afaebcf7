import { t } from '../services/i18n.js';

export const searchFilter = (placeholder) => ({
  name: 'q',
  label: t('table.filter.search'),
  type: 'search',
  placeholder,
});

export const driverFilter = (options) => ({
  name: 'driverId',
  label: t('common.driver'),
  any: t('table.filter.allDrivers'),
  options,
});

export const DATE_FILTERS = [
  { name: 'from', label: t('table.filter.from'), type: 'date' },
  { name: 'to', label: t('table.filter.to'), type: 'date' },
];

/** A drop-down's options from `{ value: label }`. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
