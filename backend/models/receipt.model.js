import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

const numbered = (prefix) => (count) => `${prefix}-${String(count).padStart(7, '0')}`;
export const receiptNumber = numbered('TY');
const creditNoteNumber = numbered('CN');

const raise = (counter) => `
  UPDATE receipt_counter SET ${counter} = ${counter} + 1
  RETURNING ${counter} AS count, (TABLE current_issuer) AS issuer`;

const CONTENT = `
  SELECT q.hailing_fee AS "hailingFee", q.distance_charge AS "distanceCharge",
         q.minimum_adjustment AS "minimumAdjustment",
         (SELECT first_name FROM users WHERE id = r.rider_id) AS "riderName",
         (SELECT full_name FROM drivers WHERE user_id = r.driver_id) AS "driverName"
  FROM rides r JOIN quotes q ON q.id = r.quote_id WHERE r.id = $rideId`;

const toPrint = (columns, condition) => `
  SELECT ${columns}, c.rider_name AS "riderName", c.driver_name AS "driverName",
         coalesce(replaced.vehicle, r.vehicle) AS vehicle,
         q.pickup, q.dropoff, q.distance_km AS "distanceKm"
  FROM ledger_entries e LEFT JOIN receipts c USING (ride_id, attempt)
  LEFT JOIN replaced_cars replaced USING (ride_id, driver_id)
  JOIN rides r ON r.id = e.ride_id JOIN quotes q ON q.id = r.quote_id
  WHERE e.ride_id = $rideId AND ${condition} ORDER BY e.id DESC LIMIT 1`;

const RECEIPT = toPrint(
  'c.number, c.issuer, c.issued_at AS "issuedAt", c.lines, c.total, e.at AS "paidAt"',
  `e.kind = 'charge' AND c.number = coalesce($number, c.number)`,
);

const CREDIT_NOTE = toPrint(
  `e.credit_note AS number, e.issuer, e.recorded_at AS "issuedAt", e.kind, e.amount, e.reason,
   c.number AS "receiptNumber"`,
  'e.credit_note = $number',
);

const eraseName = (role) => `
  UPDATE receipts SET ${role}_name = NULL FROM rides r WHERE r.id = ride_id AND r.${role}_id = $userId`;

export function defineReceipt({ sequelize, sql }) {
  const Receipt = sequelize.define('Receipt', {
    rideId: primaryKey(DataTypes.UUID),
    attempt: primaryKey(DataTypes.INTEGER),
    number: DataTypes.TEXT,
    lines: DataTypes.JSONB,
    total: DataTypes.DECIMAL,
    issuedAt: DataTypes.DATE,
    issuer: DataTypes.JSONB,
    riderName: DataTypes.TEXT,
    driverName: DataTypes.TEXT,
  });

  /** Takes a series' next number, and gives it with the company's details of this moment. */
  const nextOf = (counter, format) => async (transaction) => {
    const [{ count, issuer }] = await sql(raise(counter), {}, transaction);
    return { number: format(count), issuer };
  };

  return Object.assign(Receipt, {
    nextReceipt: nextOf('last_number', receiptNumber),
    nextCreditNote: nextOf('last_credit_note', creditNoteNumber),
    readContent: async (rideId, transaction) => (await sql(CONTENT, { rideId }, transaction))[0],
    readToPrint: async (which) => (await sql(RECEIPT, which))[0],
    readCreditNoteToPrint: async (which) => (await sql(CREDIT_NOTE, which))[0],

    async eraseNamesOf(userId, transaction) {
      for (const role of ['rider', 'driver']) await sql(eraseName(role), { userId }, transaction);
    },
  });
}
