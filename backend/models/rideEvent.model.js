import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export function defineRideEvent({ sequelize, prepare }) {
  const RideEvent = sequelize.define('RideEvent', {
    rideId: primaryKey(DataTypes.UUID),
    version: primaryKey(DataTypes.INTEGER),
    step: DataTypes.TEXT,
    status: DataTypes.TEXT,
    actorRole: DataTypes.TEXT,
    actorId: DataTypes.UUID,
    driverId: DataTypes.UUID,
    note: DataTypes.TEXT,
    idempotencyKey: DataTypes.UUID,
    happenedAt: DataTypes.DATE,
    recordedAt: DataTypes.DATE,
    pushDue: DataTypes.BOOLEAN,
  });

  const claimPushes = prepare(`
    UPDATE ride_events e SET push_due = false
    FROM rides r LEFT JOIN drivers d ON d.user_id = r.driver_id
    WHERE r.id = e.ride_id AND (e.ride_id, e.version) IN (
      SELECT ride_id, version FROM ride_events WHERE push_due FOR UPDATE SKIP LOCKED
    )
    RETURNING e.ride_id AS "rideId", e.version, e.step, e.actor_role AS "actorRole",
              e.recorded_at AS "recordedAt", r.rider_id AS "riderId", e.driver_id AS "driverId",
              d.full_name AS "driverName", r.vehicle`);
  const selectRideIds = prepare(`SELECT DISTINCT ride_id FROM ride_events WHERE recorded_at >= $1`);

  /** Each event is handed to one server only. */
  RideEvent.claimPushes = () => claimPushes([]);

  RideEvent.rideIdsSince = async (since) =>
    (await selectRideIds([since])).map((row) => row.ride_id);

  return RideEvent;
}
