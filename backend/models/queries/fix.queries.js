import { METRES_PER_DEGREE } from '@tyari/common/geo.js';
import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { prepared } from '../../config/prepared.js';
import { BATTERY_STALE_AFTER_MS } from './carCondition.queries.js';
import { TRACK_FIX } from './track.queries.js';

const SAME_SPOT_DEGREES = 0.0005;
// A parked car's position wanders, which must not count as driving.
const SMALLEST_MOVE_METRES = 40;
// Two fixes agree if a car at top speed could have got from one to within this of the other.
const AGREE_WITHIN_METRES = 1000;
const TOP_METRES_PER_SECOND = 40;

// This near the equator, a degree is as long eastwards as northwards.
const metresFrom = (lat, lng) =>
  `(point(${lng}, ${lat}) <-> point($lng, $lat)) * ${METRES_PER_DEGREE}`;

const reachSince = (moment) => `${AGREE_WITHIN_METRES}
  + ${TOP_METRES_PER_SECOND} * extract(epoch FROM $recordedAt::timestamptz - ${moment})`;

// A fix is trusted if it agrees with the one before it, or else with the last trusted one. A jump
// that the next fix confirms puts the car there, but was not driven.
const JUDGE = `
  SELECT vehicle_id, pause, doubted_since IS NOT NULL AS was_doubted, is_trusted,
         $recordedAt::timestamptz - last_seen_at > interval '${DRIVER_SILENT_AFTER_MS} ms' AS was_silent,
         is_trusted AND has_left AS is_new_spot,
         CASE WHEN is_trusted AND has_left
                   AND metres <= ${reachSince('coalesce(doubted_since, last_seen_at)')}
              THEN metres ELSE 0 END AS driven_metres
  FROM drivers d,
       LATERAL (SELECT ${metresFrom('trusted_lat', 'trusted_lng')} AS metres) step,
       LATERAL (
         SELECT $isAccurate AND least(metres, ${metresFrom('last_lat', 'last_lng')})
                  <= ${reachSince('last_seen_at')} AS is_trusted,
                metres IS NULL OR metres >= ${SMALLEST_MOVE_METRES} + $accuracy::float8 AS has_left
       ) verdict
  WHERE user_id = $driverId AND on_shift AND last_seen_at <= $recordedAt
  FOR NO KEY UPDATE OF d`;

const MOVE_DRIVER = `
  UPDATE drivers
  SET last_lat = $lat, last_lng = $lng, last_heading = $heading, last_seen_at = $recordedAt,
      off_road = $offRoad
        OR (off_road AND abs(last_lat - $lat) + abs(last_lng - $lng) < ${SAME_SPOT_DEGREES}),
      doubted_since = CASE WHEN NOT is_trusted THEN coalesce(doubted_since, $recordedAt) END,
      trusted_lat = CASE WHEN is_new_spot THEN $lat ELSE trusted_lat END,
      trusted_lng = CASE WHEN is_new_spot THEN $lng ELSE trusted_lng END
  FROM fix WHERE user_id = $driverId
  RETURNING off_road`;

// A pause that is set during a ride begins when the ride is over.
const USE_CAR = `
  UPDATE vehicles
  SET odometer_metres = odometer_metres + driven_metres,
      battery_stale_at = CASE
        WHEN battery_reading IS NULL OR battery_stale_at <= $recordedAt THEN battery_stale_at
        WHEN pause IS NOT NULL AND NOT EXISTS (TABLE ride) THEN battery_stale_at
        WHEN pause = 'charging' THEN $recordedAt + interval '${BATTERY_STALE_AFTER_MS.charging} ms'
        ELSE $recordedAt + interval '${BATTERY_STALE_AFTER_MS.parked} ms'
      END
  FROM fix WHERE id = vehicle_id`;

// One statement, since no call is answered more often.
const RECORD_FIX = prepared(`
  WITH ride AS (SELECT * FROM rides WHERE driver_id = $driverId AND is_open),
       fix AS (${JUDGE}), moved AS (${MOVE_DRIVER}), used AS (${USE_CAR}), tracked AS (${TRACK_FIX})
  SELECT d.on_shift AS "onShift", moved IS NOT NULL AS moved, moved.off_road AS "offRoad",
         NOT is_trusted AS "isDoubted", was_doubted AS "wasDoubted", was_silent AS "wasSilent",
         d.cancelled_trip AS "cancelledTrip",
         ride.id AS "rideId", ride.rider_id AS "riderId",
         ride.eta_seconds AS "etaSeconds", ride.eta_routed_at AS "etaRoutedAt"
  FROM drivers d LEFT JOIN ride ON true LEFT JOIN fix ON true LEFT JOIN moved ON true
  WHERE d.user_id = $driverId`);

export const fixQueries = (sql) => ({
  /**
   * Moves the car and its odometer, unless it is off shift or a newer fix is known, and adds to
   * its ride's track. Tells whether the fix is doubted, and of the car's ride.
   */
  recordFix: async (driverId, fix) => (await sql(RECORD_FIX, { driverId, ...fix }))[0],
});
