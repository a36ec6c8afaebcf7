import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

const DRIVER_TOTALS = `
  SELECT count(*)::int AS rides,
         coalesce(sum(q.distance_km), 0.00) AS "distanceKm",
         coalesce(sum(p.amount), 0.00) AS "cardTotal"
  FROM payments p JOIN rides r ON r.id = p.ride_id JOIN quotes q ON q.id = r.quote_id
  WHERE p.confirmed_by_driver_id = $driverId AND p.confirmed_at >= $since`;

export function definePayment({ sequelize, sql }) {
  const Payment = sequelize.define('Payment', {
    rideId: primaryKey(DataTypes.UUID),
    amount: DataTypes.DECIMAL,
    method: DataTypes.TEXT,
    confirmedByDriverId: DataTypes.UUID,
    recordedByOpsId: DataTypes.UUID,
    approvalRef: DataTypes.TEXT,
    confirmedAt: DataTypes.DATE,
    state: DataTypes.TEXT,
    resolvedAt: DataTypes.DATE,
  });

  return Object.assign(Payment, {
    /** Counts every charge, whatever became of it later, because the terminal's slip does too. */
    totalsSince: async (driverId, since) => (await sql(DRIVER_TOTALS, { driverId, since }))[0],
  });
}
