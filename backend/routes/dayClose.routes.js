import { ENTRY_KINDS } from '@tyari/common/ledger.js';
import { validate } from '../middlewares/validate.middleware.js';
import { cursor, days, language, oneOf, optionalId } from './fields.js';

const page = { ...days, cursor };
const download = { ...days, language };
const filters = { ...page, driverId: optionalId, kind: oneOf(...ENTRY_KINDS) };

export function addDayCloseRoutes(router, allow, dayClose) {
  const books = allow.ops('books');

  router.get('/ops/day-close', books, validate({ query: page }), dayClose.listTakings);
  router.get('/ops/day-close/entries', books, validate({ query: filters }), dayClose.listEntries);
  router.get('/ops/day-close.csv', books, validate({ query: days }), dayClose.exportCsv);
  router.get('/ops/day-close.xlsx', books, validate({ query: download }), dayClose.exportWorkbook);
}
