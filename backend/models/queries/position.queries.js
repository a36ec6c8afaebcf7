import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';

const SAME_SPOT_DEGREES = 0.0005;

/** A condition on `drivers d`: by `$now`, the car has gone too long without reporting. */
export const IS_SILENT = `(d.last_seen_at < $now::timestamptz - interval '${DRIVER_SILENT_AFTER_MS} ms')`;

// "Busy" is never stored: a driver is busy exactly when an open ride names them.
const FREE_CARS = `
  SELECT d.user_id AS "driverId", d.last_lat AS lat, d.last_lng AS lng, d.off_road AS "offRoad"
  FROM drivers d
  WHERE d.on_shift AND d.pause IS NULL AND NOT ${IS_SILENT}
    AND NOT EXISTS (
      SELECT FROM rides r WHERE r.is_open AND r.driver_id IS NOT NULL AND r.driver_id = d.user_id
    )`;

const ONE_FREE_CAR = `${FREE_CARS} AND d.user_id = $driverId`;

const RECORD_FIX = `
  WITH moved AS (
    UPDATE drivers
    SET last_lat = $lat, last_lng = $lng, last_heading = $heading, last_seen_at = $recordedAt,
        off_road = $offRoad
          OR (off_road AND abs(last_lat - $lat) + abs(last_lng - $lng) < ${SAME_SPOT_DEGREES})
    WHERE user_id = $driverId AND on_shift AND last_seen_at <= $recordedAt
    RETURNING off_road
  )
  SELECT d.on_shift AS "onShift", EXISTS (SELECT FROM moved) AS moved,
         (SELECT off_road FROM moved) AS "offRoad",
         r.id AS "rideId", r.rider_id AS "riderId",
         r.eta_seconds AS "etaSeconds", r.eta_routed_at AS "etaRoutedAt"
  FROM drivers d LEFT JOIN rides r ON r.driver_id = d.user_id AND r.is_open
  WHERE d.user_id = $driverId`;

/** Where the cars are, and which of them are free. */
export const positionQueries = (sql) => ({
  findFree: (now) => sql(FREE_CARS, { now }),

  isFree: async (driverId, now, transaction) =>
    (await sql(ONE_FREE_CAR, { driverId, now }, transaction)).length > 0,

  /** Moves the car unless it is off shift or a newer fix is known, and tells of its ride. */
  recordFix: async (driverId, fix) => (await sql(RECORD_FIX, { driverId, ...fix }))[0],
});
