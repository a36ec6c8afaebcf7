import { ACCEPTED_STATUSES } from '@tyari/common/rideStates.js';
import { prepared } from '../../config/prepared.js';

const COLUMNS = 'ride_id, driver_id, at, lat, lng, accuracy';

/** Part of the statement in fix.queries.js. A fix too old to move the car still joins its track. */
export const TRACK_FIX = `
  INSERT INTO track_points (${COLUMNS})
  SELECT id, driver_id, $takenAt, $lat, $lng, $accuracy::float8 FROM ride
  WHERE $isAccurate AND status <> 'assigned' AND accepted_at <= $takenAt::timestamptz
    AND (SELECT on_shift FROM drivers WHERE user_id = $driverId)
  ON CONFLICT DO NOTHING`;

const NOBODY_IS_ERASED = `NOT EXISTS (
  SELECT FROM rides r LEFT JOIN replaced_cars c ON c.ride_id = r.id
  JOIN users u ON u.id IN (r.rider_id, r.driver_id, c.driver_id)
  WHERE r.id = $rideId AND u.erased_at IS NOT NULL
)`;

const HAD_THE_RIDE = `(
  SELECT driver_id = $driverId AND status = ANY ($accepted) FROM ride_events
  WHERE ride_id = $rideId AND happened_at <= fix.at ORDER BY version DESC LIMIT 1
)`;

const UNAWARE_OF_CANCELLATION = `(
  fix.at BETWEEN (SELECT accepted_at FROM rides WHERE id = $rideId) AND (
    SELECT since FROM track_alerts
    WHERE ride_id = $rideId AND driver_id = $driverId AND kind = 'cancel_overtook_trip'
  )
)`;

const ADD_LATE_FIXES = `
  INSERT INTO track_points (${COLUMNS})
  SELECT $rideId::uuid, $driverId::uuid, at, lat, lng, coalesce(accuracy, 0)
  FROM json_to_recordset($fixes) fix (at timestamptz, lat float8, lng float8, accuracy float8)
  WHERE (${HAD_THE_RIDE} OR ${UNAWARE_OF_CANCELLATION}) AND ${NOBODY_IS_ERASED}
  ON CONFLICT DO NOTHING`;

const ADD_TAP = prepared(`
  INSERT INTO track_points (${COLUMNS}, kind)
  SELECT $rideId::uuid, $driverId, $at, $lat, $lng, $accuracy::float8, $step
  WHERE ${NOBODY_IS_ERASED}
  ON CONFLICT DO NOTHING`);

const HAS_TAP = `
  SELECT true FROM track_points WHERE ride_id = $rideId AND driver_id = $driverId AND kind = $step`;

const NEAREST_FIX = `
  SELECT lat, lng, accuracy, abs(extract(epoch FROM at - $at::timestamptz))::float8 AS "secondsApart"
  FROM (
    SELECT lat, lng, accuracy, at, serial FROM track_points
    WHERE ride_id = $rideId AND driver_id = $driverId AND kind = 'fix'
    UNION ALL
    SELECT last_lat, last_lng, 0, last_seen_at, 0 FROM drivers
    WHERE user_id = $driverId AND last_seen_at IS NOT NULL AND doubted_since IS NULL
  ) fixes
  ORDER BY "secondsApart", serial DESC LIMIT 1`;

const RIDE_WITH_POINTS = prepared(`
  SELECT q.pickup, q.dropoff, q.route_geometry AS "routeGeometry", q.trip_seconds AS "tripSeconds",
         r.rescue_pickup AS "rescuePickup",
         coalesce((
           SELECT json_agg(json_build_object(
             'kind', kind, 'driverId', driver_id, 'lat', lat, 'lng', lng, 'accuracy', accuracy,
             'at', (extract(epoch FROM at) * 1000)::bigint
           ) ORDER BY at, p.serial) FROM track_points p WHERE ride_id = r.id
         ), '[]') AS points
  FROM rides r JOIN quotes q ON q.id = r.quote_id WHERE r.id = $rideId`);

const DESTROY_AFTER = 'DELETE FROM track_points WHERE ride_id = $rideId AND at > $at';

const destroyOf = (rides) => `
  WITH gone AS (${rides}), alerts AS (DELETE FROM track_alerts WHERE ride_id IN (TABLE gone))
  DELETE FROM track_points WHERE ride_id = ANY (ARRAY(TABLE gone))`;

const DESTROY_BEGUN_BEFORE = destroyOf(`
  SELECT ride_id FROM track_points WHERE at <= $before
  UNION SELECT ride_id FROM track_alerts WHERE since <= $before`);

const DESTROY_OF_USER = destroyOf(`
  SELECT id FROM rides WHERE rider_id = $userId OR driver_id = $userId
  UNION SELECT ride_id FROM replaced_cars WHERE driver_id = $userId`);

const FORGET_CANCELLED_TRIPS = 'UPDATE drivers SET cancelled_trip = NULL WHERE';

/** Each ride's fixes and taps. */
export const trackQueries = (sql) => ({
  addTap: (tap, transaction) => sql(ADD_TAP, tap, transaction),
  hasTap: async (tap, transaction) => (await sql(HAS_TAP, tap, transaction)).length > 0,
  readNearestFix: async (tap, transaction) => (await sql(NEAREST_FIX, tap, transaction))[0],

  /** Keeps those of the fixes that were taken while the driver had the ride. */
  addLateFixes: ({ fixes, ...ids }) =>
    sql(ADD_LATE_FIXES, { ...ids, fixes: JSON.stringify(fixes), accepted: ACCEPTED_STATUSES }),

  /** The quoted trip with its `points` in order, each with its time in milliseconds. */
  read: async (rideId, transaction) => (await sql(RIDE_WITH_POINTS, { rideId }, transaction))[0],

  destroyAfter: (tap, transaction) => sql(DESTROY_AFTER, tap, transaction),
  destroyBegunBefore: (before) => sql(DESTROY_BEGUN_BEFORE, { before }),

  async destroyOfUser(userId, transaction) {
    await sql(DESTROY_OF_USER, { userId }, transaction);
    const theirs = `$userId IN (user_id::text, cancelled_trip ->> 'riderId')`;
    await sql(`${FORGET_CANCELLED_TRIPS} ${theirs}`, { userId }, transaction);
  },

  forgetCancelledTrips: (now) =>
    sql(`${FORGET_CANCELLED_TRIPS} (cancelled_trip ->> 'until')::timestamptz < $now`, { now }),
});
