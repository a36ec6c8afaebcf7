import { inSpan } from './fragments.js';

// Totals are summed here, over the view `ledger`, or its part `card_entries`, as `e`.

const sum = (column, only = 'true') => `coalesce(sum(${column}) FILTER (WHERE ${only}), 0.00)`;
const sumOf = (kind) => sum('e.amount', `e.kind = '${kind}'`);
const countOf = (kind) => `count(*) FILTER (WHERE e.kind = '${kind}')::int`;

export const MONEY_ENTRIES = `(SELECT * FROM ledger WHERE ${inSpan('at')}) e`;
export const CHARGES = 'coalesce(sum(e.charges), 0)::int';
export const NET_TAKINGS = sum('e.charged - e.refunded');

export const MONEY_SUMS = `
  ${CHARGES} AS charges, ${sum('e.charged')} AS charged,
  ${countOf('refund')} AS refunds, ${sum('e.refunded')} AS refunded,
  ${countOf('unpaid')} AS "unpaidRides", ${sumOf('unpaid')} AS unpaid,
  ${countOf('waived')} AS "waivedRides", ${sumOf('waived')} AS waived,
  ${NET_TAKINGS} AS net`;

export const ENTRY_COLUMNS = `
  e.id, e.kind, e.at, e.ride_id AS "rideId", e.amount::text, e.charged::text, e.refunded::text,
  e.approval_ref AS "approvalRef", e.plate, e.reason, e.credit_note AS "creditNoteNumber",
  (SELECT CASE WHEN attempt = e.attempt THEN state WHEN attempt > e.attempt THEN 'reversed' END
   FROM payments WHERE ride_id = e.ride_id AND e.attempt > 0) AS state,
  (SELECT status FROM rides WHERE id = e.ride_id) AS "rideStatus",
  (SELECT full_name FROM drivers WHERE user_id = e.driver_id) AS "driverName",
  (SELECT number FROM receipts WHERE ride_id = e.ride_id AND attempt = e.attempt) AS "receiptNumber"`;

/** Oldest first. An uncollected fare has no id, and follows whatever led to it. */
export const ENTRY_ORDER = {
  'e.at': 'timestamptz',
  'e.ride_id': 'uuid',
  'e.id IS NULL': 'boolean',
  'coalesce(e.id, 0)': 'bigint',
};

const OF_RIDE = 'ledger e WHERE e.ride_id = $rideId';
const SUMS_OF_TERMINAL = `SELECT ${MONEY_SUMS} FROM ${OF_RIDE} AND e.driver_id = $driverId`;

/** What a driver's terminal should show for a span. Each argument is an SQL expression. */
export const driverTotals = (driverId, since, until) => `
  SELECT ${CHARGES} AS rides, ${sum('e.charges * q.distance_km')} AS "distanceKm",
         ${NET_TAKINGS} AS "cardTotal", ${sum('e.refunded')} AS refunded
  FROM card_entries e JOIN rides r ON r.id = e.ride_id JOIN quotes q ON q.id = r.quote_id
  WHERE e.driver_id = ${driverId} AND e.at >= ${since} AND e.at < ${until}`;

const DRIVER_TOTALS = driverTotals('$driverId', '$since', '$until');

const OWED = `
  SELECT ride_id AS "rideId", amount, at FROM uncollected_fares
  WHERE rider_id = $riderId AND kind = 'unpaid' ORDER BY at`;

export const ledgerQueries = (sql) => ({
  readEntries: (rideId) => sql(`SELECT ${ENTRY_COLUMNS} FROM ${OF_RIDE} ORDER BY e.id`, { rideId }),

  readSums: async ({ rideId, driverId }, transaction) =>
    (await sql(SUMS_OF_TERMINAL, { rideId, driverId }, transaction))[0],

  readTotals: async ({ driverId, since, until }, transaction) =>
    (await sql(DRIVER_TOTALS, { driverId, since, until: until ?? 'infinity' }, transaction))[0],

  readOwedBy: (riderId, transaction) => sql(OWED, { riderId }, transaction),
});
