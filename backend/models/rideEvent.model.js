import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

// A tap that arrives late comes out of a driver's outbox, and the next may be right behind it.
const IS_LATE = `recorded_at - happened_at > interval '30 seconds'`;
const OUTBOX_IS_EMPTY = `recorded_at <= $1::timestamptz - interval '5 seconds'`;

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
      SELECT ride_id, version FROM ride_events
      WHERE push_due AND (NOT ${IS_LATE} OR ${OUTBOX_IS_EMPTY})
      FOR UPDATE SKIP LOCKED
    )
    RETURNING e.ride_id AS "rideId", e.step, e.actor_role AS "actorRole",
              e.recorded_at AS "recordedAt", r.rider_id AS "riderId", e.driver_id AS "driverId",
              d.full_name AS "driverName", r.vehicle,
              ${IS_LATE} AND r.status <> e.status AS "isOvertaken"`);
  const selectRideIds = prepare(`SELECT DISTINCT ride_id FROM ride_events WHERE recorded_at >= $1`);

  /** Each event is handed to one server only. */
  RideEvent.claimPushes = (now) => claimPushes([now]);

  RideEvent.rideIdsSince = async (since) =>
    (await selectRideIds([since])).map((row) => row.ride_id);

  return RideEvent;
}
