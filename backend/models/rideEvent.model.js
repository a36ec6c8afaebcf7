import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

// A tap that arrives late comes out of a driver's outbox, and the next may be right behind it.
const IS_LATE = `recorded_at - happened_at > interval '30 seconds'`;
const OUTBOX_IS_EMPTY = `recorded_at <= $now::timestamptz - interval '5 seconds'`;

const CLAIM_PUSHES = `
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
            ${IS_LATE} AND r.status <> e.status AS "isOvertaken"`;

const RIDES_SINCE = 'SELECT DISTINCT ride_id AS id FROM ride_events WHERE recorded_at >= $since';

const TIMELINE = `
  SELECT e.version, e.step, e.happened_at AS at, coalesce(e.reason_code, e.note) AS reason,
         e.actor_role AS "actorRole", u.first_name AS "actorName", d.full_name AS "driverName"
  FROM ride_events e
  LEFT JOIN users u ON u.id = e.actor_id
  LEFT JOIN drivers d ON d.user_id = e.driver_id
  WHERE e.ride_id = $rideId
  ORDER BY e.version`;

export function defineRideEvent({ sequelize, sql }) {
  const RideEvent = sequelize.define('RideEvent', {
    rideId: primaryKey(DataTypes.UUID),
    version: primaryKey(DataTypes.INTEGER),
    step: DataTypes.TEXT,
    status: DataTypes.TEXT,
    actorRole: DataTypes.TEXT,
    actorId: DataTypes.UUID,
    driverId: DataTypes.UUID,
    reasonCode: DataTypes.TEXT,
    note: DataTypes.TEXT,
    idempotencyKey: DataTypes.UUID,
    happenedAt: DataTypes.DATE,
    recordedAt: DataTypes.DATE,
    pushDue: DataTypes.BOOLEAN,
  });

  return Object.assign(RideEvent, {
    /** Each event is handed to one server only. */
    claimPushes: (now) => sql(CLAIM_PUSHES, { now }),
    rideIdsSince: async (since) => (await sql(RIDES_SINCE, { since })).map(({ id }) => id),
    hasNote: async (rideId, note, transaction) =>
      (await RideEvent.count({ where: { rideId, note }, transaction })) > 0,
    readTimeline: (rideId) => sql(TIMELINE, { rideId }),
  });
}
