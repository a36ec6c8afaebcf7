import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

/** A replaced car's charge has this `attempt`. The ride's own payments count from 1. */
export const ATTEMPT_OF_REPLACED_CAR = 0;

const CHARGE = `(
  SELECT json_build_object('at', min(at), 'charged', sum(charged)::text,
           'refunded', sum(refunded)::text, 'net', sum(charged - refunded)::text)
  FROM card_entries WHERE ride_id = c.ride_id AND driver_id = c.driver_id
  HAVING count(*) > 0
)`;

const OF_RIDE = `
  SELECT c.driver_id AS "driverId", d.full_name AS "driverName", u.phone AS "driverPhone",
         d.photo_url AS "photoUrl", c.vehicle, c.replaced_at AS "replacedAt",
         c.charge_reported_at AS "chargeReportedAt", c.approval_ref AS "approvalRef",
         ${CHARGE} AS charge
  FROM replaced_cars c JOIN drivers d ON d.user_id = c.driver_id JOIN users u ON u.id = c.driver_id
  WHERE c.ride_id = $rideId ORDER BY c.replaced_at DESC`;

const CHARGED_SINCE = `
  SELECT c.ride_id AS "rideId", c.approval_ref AS "approvalRef", ${CHARGE} AS charge
  FROM ledger_entries c
  WHERE driver_id = $driverId AND at >= $since AND kind = 'charge'
    AND attempt = ${ATTEMPT_OF_REPLACED_CAR}
  ORDER BY at DESC`;

export function defineReplacedCar({ sequelize, sql }) {
  const ReplacedCar = sequelize.define('ReplacedCar', {
    rideId: primaryKey(DataTypes.UUID),
    driverId: primaryKey(DataTypes.UUID),
    vehicleId: DataTypes.UUID,
    vehicle: DataTypes.JSONB,
    replacedAt: DataTypes.DATE,
    chargeReportedAt: DataTypes.DATE,
    approvalRef: DataTypes.TEXT,
  });

  return Object.assign(ReplacedCar, {
    readOf: (rideId) => sql(OF_RIDE, { rideId }),
    readChargedSince: (driverId, since) => sql(CHARGED_SINCE, { driverId, since }),
  });
}
