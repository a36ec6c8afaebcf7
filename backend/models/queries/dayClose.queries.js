import { selectPage } from './selectPage.js';

/**
 * What happened to money from `$since` until `$until`. A charge counts on the day that the card was
 * taken, whatever became of it, and a refund on the day that it was made, as on a terminal's roll.
 */
export const MONEY_ENTRIES = `(
  SELECT 'charge' AS kind, confirmed_at AS at, ride_id, amount, state, approval_ref
  FROM payments WHERE confirmed_at >= $since AND confirmed_at < $until
  UNION ALL
  SELECT 'refund', resolved_at, ride_id, amount, state, approval_ref
  FROM payments WHERE state = 'refunded' AND resolved_at >= $since AND resolved_at < $until
  UNION ALL
  SELECT 'unpaid', status_at, id, fare, NULL, NULL
  FROM rides
  WHERE status = 'cancelled' AND started_at IS NOT NULL
    AND status_at >= $since AND status_at < $until
    AND NOT EXISTS (SELECT FROM payments WHERE ride_id = rides.id)
) e`;

const sumOf = (kind) => `coalesce(sum(e.amount) FILTER (WHERE e.kind = '${kind}'), 0.00)`;
export const countOf = (kind) => `count(*) FILTER (WHERE e.kind = '${kind}')::int`;
export const NET_TAKINGS = `${sumOf('charge')} - ${sumOf('refund')}`;

const SUMS = `
  ${countOf('charge')} AS charges, ${sumOf('charge')} AS charged,
  ${countOf('refund')} AS refunds, ${sumOf('refund')} AS refunded,
  ${countOf('unpaid')} AS "unpaidRides", ${sumOf('unpaid')} AS unpaid,
  ${NET_TAKINGS} AS net`;

const TOTALS = `
  SELECT ${SUMS}, count(*) FILTER (WHERE e.state = 'unresolved')::int AS unresolved,
         (SELECT count(*)::int FROM rides
          WHERE is_open AND status = 'awaiting_payment' AND ended_at >= $since AND ended_at < $until
         ) AS "awaitingPayment"
  FROM ${MONEY_ENTRIES}`;

// The LIMIT keeps this a look-up per entry. For a month, the planner would read every ride ever.
const WITH_RIDES = `${MONEY_ENTRIES}, LATERAL (
  SELECT driver_id, vehicle ->> 'plate' AS plate FROM rides WHERE id = e.ride_id LIMIT 1
) r`;

const TAKINGS = {
  columns: 't.*, d.full_name AS "driverName"',
  from: `(
    SELECT r.driver_id AS "driverId", r.plate, ${SUMS} FROM ${WITH_RIDES} GROUP BY 1, 2
  ) t JOIN drivers d ON d.user_id = t."driverId"`,
  order: { "lower(coalesce(d.full_name, ''))": 'text', 't."driverId"': 'uuid', 't.plate': 'text' },
};

const ENTRIES = {
  columns: `
    e.kind, e.at, e.ride_id AS "rideId", e.amount, e.state, e.approval_ref AS "approvalRef", r.plate,
    (SELECT full_name FROM drivers WHERE user_id = r.driver_id) AS "driverName",
    (SELECT number FROM receipts WHERE ride_id = e.ride_id) AS "receiptNumber"`,
  from: WITH_RIDES,
  order: { 'e.at': 'timestamptz', 'e.ride_id': 'uuid', 'e.kind': 'text' },
};

export const dayCloseQueries = (sql) => ({
  readMoneyTotals: async (span) => (await sql(TOTALS, span))[0],
  pageOfTakings: (filters) => selectPage(sql, TAKINGS, filters),

  readEntries: (span) =>
    sql(
      `SELECT ${ENTRIES.columns} FROM ${ENTRIES.from} ORDER BY ${Object.keys(ENTRIES.order)}`,
      span,
    ),

  pageOfEntries(filters) {
    const where = [filters.driverId && 'r.driver_id = $driverId', filters.kind && 'e.kind = $kind'];
    return selectPage(sql, { ...ENTRIES, where }, filters);
  },
});
