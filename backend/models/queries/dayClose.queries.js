import { asJsonText, inSpan } from './fragments.js';
import { ENTRY_COLUMNS, ENTRY_ORDER, MONEY_ENTRIES, MONEY_SUMS } from './ledger.queries.js';
import { selectPage } from './selectPage.js';

const TOTALS = `
  SELECT * FROM (SELECT ${MONEY_SUMS} FROM ${MONEY_ENTRIES}) sums, (
    SELECT count(*)::int AS unresolved
    FROM payments WHERE state = 'unresolved' AND ${inSpan('confirmed_at')}
  ) charges, (
    SELECT count(*)::int AS "openRides",
           count(*) FILTER (WHERE status = 'awaiting_payment' AND ${inSpan('ended_at')})::int
             AS "awaitingPayment"
    FROM rides WHERE is_open AND created_at < $until AND $since <= $now::timestamptz
  ) open_rides`;

const TAKINGS = {
  columns: 't.*, d.full_name AS "driverName"',
  from: `(
    SELECT e.driver_id AS "driverId", e.plate, ${MONEY_SUMS} FROM ${MONEY_ENTRIES} GROUP BY 1, 2
  ) t JOIN drivers d ON d.user_id = t."driverId"`,
  order: { "lower(coalesce(d.full_name, ''))": 'text', 't."driverId"': 'uuid', 't.plate': 'text' },
};

const ENTRIES = { columns: ENTRY_COLUMNS, from: MONEY_ENTRIES, order: ENTRY_ORDER };

const ENTRIES_AS_JSON = asJsonText(
  `SELECT ${ENTRY_COLUMNS} FROM ${MONEY_ENTRIES} ORDER BY ${Object.keys(ENTRY_ORDER)}`,
);

export const dayCloseQueries = (sql) => ({
  /** `openRides` were under way during the span and still are, so its takings may yet change. */
  readMoneyTotals: async (span, now) => (await sql(TOTALS, { ...span, now }))[0],
  readTakingsPage: (filters) => selectPage(sql, TAKINGS, filters),

  readEntriesAsJson: async (span) => (await sql(ENTRIES_AS_JSON, span))[0].json,

  readEntryPage(filters) {
    const where = [filters.driverId && 'e.driver_id = $driverId', filters.kind && 'e.kind = $kind'];
    return selectPage(sql, { ...ENTRIES, where }, filters);
  },
});
