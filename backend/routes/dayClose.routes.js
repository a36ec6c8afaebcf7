import { validate } from '../middlewares/validate.middleware.js';
import { cursor, days, oneOf, optionalId } from './fields.js';

const page = { ...days, cursor };
const filters = { ...page, driverId: optionalId, kind: oneOf('charge', 'refund', 'unpaid') };

export function addDayCloseRoutes(router, allow, dayClose) {
  const ops = allow.roles('ops');

  router.get('/ops/day-close', ops, validate({ query: page }), dayClose.listTakings);
  router.get('/ops/day-close/entries', ops, validate({ query: filters }), dayClose.listEntries);
  router.get('/ops/day-close.csv', ops, validate({ query: days }), dayClose.exportEntries);
}
