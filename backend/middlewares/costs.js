// How many plain requests each kind of costly call is worth.
const KINDS = {
  planning: {
    cost: 5,
    paths: ['/cars/nearest', '/ops/rides/:id/cars', '/reservations/:id'],
  },
  report: {
    cost: 5,
    paths: [
      '/ops/figures',
      '/ops/pickup-times',
      '/ops/day-close',
      '/ops/reports/week',
      '/ops/reports/month',
      '/ops/shifts',
    ],
  },
  // Each quote is stored, with its route.
  quote: { cost: 5, isStored: true, paths: ['/quotes', '/ops/quotes'] },
  pdf: {
    cost: 10,
    paths: ['/rides/:id/receipt.pdf', '/rides/:id/credit-note.pdf', '/receipt/:token'],
  },
  file: {
    cost: 30,
    paths: [
      '/ops/day-close.csv',
      '/ops/day-close.xlsx',
      '/ops/reports/month.xlsx',
      '/ops/shifts.xlsx',
      '/ops/drivers/:id/photo',
      '/ops/areas/read-file',
    ],
  },
};

/** From a route's path to `{ kind, cost, isStored }`. A plain route is not in it. */
export const COSTS = new Map(
  Object.entries(KINDS).flatMap(([kind, { paths, ...terms }]) =>
    paths.map((path) => [path, { kind, ...terms }]),
  ),
);
