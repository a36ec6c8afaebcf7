import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const MOST_LISTED = 100;

// An alert that was checked opens again if its cause came back afterwards.
const RAISE = `
  INSERT INTO track_alerts AS a (ride_id, driver_id, kind, since, metres, minutes)
  VALUES ($rideId, $driverId, $kind, $since, $metres, $minutes)
  ON CONFLICT (ride_id, driver_id, kind) DO UPDATE
  SET since = excluded.since, metres = excluded.metres, minutes = excluded.minutes,
      checked_at = CASE WHEN excluded.since <= a.checked_at THEN a.checked_at END`;

const alerts = (moreColumns) => `
  SELECT a.id, a.kind, a.since, a.metres, a.minutes, a.ride_id AS "rideId",
         a.driver_id AS "driverId", d.full_name AS "driverName", ${moreColumns}
  FROM track_alerts a JOIN drivers d ON d.user_id = a.driver_id`;

const UNCHECKED = `
  ${alerts('(SELECT phone FROM users WHERE id = a.driver_id) AS "driverPhone"')}
  WHERE a.checked_at IS NULL ORDER BY a.since DESC, a.kind LIMIT ${MOST_LISTED}`;

const OF_RIDE = `
  ${alerts(`a.checked_at AS "checkedAt",
    (SELECT first_name FROM users WHERE id = a.checked_by_id AND checked_at IS NOT NULL) AS "checkedBy"`)}
  WHERE a.ride_id = $rideId ORDER BY a.since, a.kind`;

export function defineTrackAlert({ sequelize, sql }) {
  const TrackAlert = sequelize.define('TrackAlert', {
    id: uuidKey(),
    rideId: DataTypes.UUID,
    checkedAt: DataTypes.DATE,
    checkedById: DataTypes.UUID,
  });

  return Object.assign(TrackAlert, {
    raise: ({ since, ...alert }, transaction) =>
      sql(RAISE, { metres: null, minutes: null, ...alert, since: new Date(since) }, transaction),
    readUnchecked: () => sql(UNCHECKED),
    readOf: (rideId) => sql(OF_RIDE, { rideId }),
  });
}
