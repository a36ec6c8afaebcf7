import { mapValues } from 'es-toolkit/object';
import { DataTypes } from 'sequelize';
import { prepared } from '../config/prepared.js';
import { primaryKey } from './columns.js';

const ADD = prepared(`
  INSERT INTO ride_events (ride_id, version, step, status, actor_role, actor_id, driver_id,
                           reason_code, note, idempotency_key, happened_at, recorded_at)
  VALUES ($rideId, $version, $step, $status, $actorRole, $actorId, $driverId,
          $reasonCode, $note, $idempotencyKey, $happenedAt, $recordedAt)`);

const RIDES_SINCE = `
  SELECT id, rider_id AS "riderId", driver_id AS "driverId" FROM rides
  WHERE id IN (SELECT ride_id FROM ride_events WHERE recorded_at >= $since)`;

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
  });

  return Object.assign(RideEvent, {
    add: (event, transaction) =>
      sql(
        ADD,
        mapValues(event, (value) => value ?? null),
        transaction,
      ),
    readRidesSince: (since) => sql(RIDES_SINCE, { since }),
    hasNote: async (rideId, note, transaction) =>
      (await RideEvent.count({ where: { rideId, note }, transaction })) > 0,
    readTimeline: (rideId) => sql(TIMELINE, { rideId }),
  });
}
