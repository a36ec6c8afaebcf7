import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export function definePayment({ sequelize, prepare }) {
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

  const selectTotals = prepare(`
    SELECT count(*)::int AS rides,
           coalesce(sum(q.distance_km), 0.00) AS "distanceKm",
           coalesce(sum(p.amount), 0.00) AS "cardTotal"
    FROM payments p JOIN rides r ON r.id = p.ride_id JOIN quotes q ON q.id = r.quote_id
    WHERE p.confirmed_by_driver_id = $1 AND p.confirmed_at >= $2`);

  /** Counts every charge, whatever became of it later, because the terminal's slip does too. */
  Payment.totalsSince = async (driverId, since) => (await selectTotals([driverId, since]))[0];

  return Payment;
}
