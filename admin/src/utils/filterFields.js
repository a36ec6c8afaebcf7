export const searchFilter = (placeholder) => ({
  name: 'q',
  label: 'Search',
  type: 'search',
  placeholder,
});

export const driverFilter = (options) => ({
  name: 'driverId',
  label: 'Driver',
  any: 'All drivers',
  options,
});

export const DATE_FILTERS = [
  { name: 'from', label: 'From', type: 'date' },
  { name: 'to', label: 'To', type: 'date' },
];

/** A drop-down's options from `{ value: label }`. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
