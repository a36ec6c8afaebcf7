import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const alarmsWhere = (condition) => `
  SELECT a.id, a.kind, a.role, a.raised_at AS since, a.position, a.note,
         a.ride_id AS "rideId", rider.first_name AS "riderName", rider.phone AS "riderPhone",
         a.driver_id AS "driverId", d.full_name AS "driverName", driver.phone AS "driverPhone",
         CASE WHEN r.driver_id = a.driver_id THEN r.vehicle ->> 'plate' ELSE v.plate END AS plate,
         a.taken_at AS "takenAt", a.closed_at AS "closedAt",
         (SELECT first_name FROM users WHERE id = a.taken_by_id) AS "takenByName",
         (SELECT first_name FROM users WHERE id = a.closed_by_id) AS "closedByName"
  FROM alarms a
  LEFT JOIN rides r ON r.id = a.ride_id
  LEFT JOIN users rider ON rider.id = r.rider_id
  LEFT JOIN drivers d ON d.user_id = a.driver_id
  LEFT JOIN users driver ON driver.id = a.driver_id
  LEFT JOIN vehicles v ON v.id = d.vehicle_id
  WHERE ${condition}
  ORDER BY a.kind <> 'alarm', a.raised_at, a.id`;

const BY_ID = alarmsWhere('a.id = $id');
const OPEN = alarmsWhere('a.closed_at IS NULL');
const OF_RIDE = alarmsWhere('a.ride_id = $rideId');

const CLAIM_UNTAKEN = `
  UPDATE alarms SET escalate_at = NULL WHERE closed_at IS NULL AND escalate_at <= $now RETURNING id`;

export function defineAlarm({ sequelize, sql }) {
  const Alarm = sequelize.define('Alarm', {
    id: uuidKey(),
    kind: DataTypes.TEXT,
    userId: DataTypes.UUID,
    role: DataTypes.TEXT,
    rideId: DataTypes.UUID,
    driverId: DataTypes.UUID,
    position: DataTypes.JSONB,
    idempotencyKey: DataTypes.UUID,
    raisedAt: DataTypes.DATE,
    escalateAt: DataTypes.DATE,
    takenAt: DataTypes.DATE,
    takenById: DataTypes.UUID,
    closedAt: DataTypes.DATE,
    closedById: DataTypes.UUID,
    note: DataTypes.TEXT,
  });

  return Object.assign(Alarm, {
    read: async (id, transaction) => (await sql(BY_ID, { id }, transaction))[0],
    readOpen: () => sql(OPEN),
    readOf: (rideId) => sql(OF_RIDE, { rideId }),
    /** Each overdue alarm is handed to one server only. */
    claimUntaken: (now, transaction) => sql(CLAIM_UNTAKEN, { now }, transaction),
  });
}
