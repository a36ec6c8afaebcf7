import { absencesOf, ofLatestShift } from './attendance.js';
import { BATTERY_COLUMNS, CONDITION_COLUMNS, withHandover } from './carCondition.queries.js';
import { PICKUP, TRIP_SECONDS } from './trip.queries.js';

const MOST_ALERTS_OF_A_KIND = 25;

const SHIFTS = `
  SELECT d.user_id AS "driverId", d.full_name AS "fullName", d.photo_url AS "photoUrl",
         json_build_object('model', v.model, 'plate', v.plate, 'colour', v.colour) AS vehicle,
         ${ofLatestShift('d', 'started_at')} AS "startedAt",
         d.pause, d.wait_at AS "waitAt", ${CONDITION_COLUMNS}
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id WHERE d.on_shift`;

const POSITIONS = `
  SELECT user_id AS "driverId", last_lat AS lat, last_lng AS lng, last_seen_at AS "recordedAt"
  FROM drivers WHERE on_shift`;

const OPEN_RIDES = `
  SELECT r.id, r.version, r.status, r.driver_id AS "driverId", r.arrived_at AS "arrivedAt",
         (SELECT ${PICKUP} FROM quotes q WHERE q.id = r.quote_id) AS pickup,
         (SELECT json_build_object('firstName', first_name) FROM users WHERE id = r.rider_id) AS rider
  FROM rides r WHERE r.is_open`;

const DRIVER = `d.user_id AS "driverId", d.full_name AS "driverName"`;
const DRIVER_PHONE = '(SELECT phone FROM users WHERE id = d.user_id) AS "driverPhone"';

const DRIVEN_RIDES = `
  SELECT ${DRIVER}, ${DRIVER_PHONE}, d.last_seen_at AS "lastSeenAt",
         r.id AS "rideId", r.status, r.status_at AS "statusAt", r.pickup_at AS "pickupAt", r.fare,
         r.card_declined_at AS "cardDeclinedAt",
         CASE r.status
           WHEN 'en_route' THEN r.promised_pickup_seconds
           WHEN 'in_progress' THEN (SELECT ${TRIP_SECONDS} FROM quotes q WHERE q.id = r.quote_id)
         END AS "driveSeconds"
  FROM rides r JOIN drivers d ON d.user_id = r.driver_id
  WHERE r.is_open`;

const ACTIVE_DRIVERS = `
  SELECT ${DRIVER}, u.phone AS "driverPhone", d.hours, d.on_shift AS "onShift", d.pause,
         d.last_seen_at AS "lastSeenAt", d.off_road AS "offRoad",
         d.doubted_since AS "doubtedSince", ${BATTERY_COLUMNS},
         ${absencesOf('d')} AS absences, ${ofLatestShift('d', 'ended_at')} AS "shiftEndedAt",
         ${ofLatestShift('d', 'ended_by')} AS "shiftEndedBy",
         (SELECT started_at FROM shift_periods
          WHERE shift_id = d.shift_id AND ended_at IS NULL AND activity = 'break') AS "onBreakSince"
  FROM drivers d JOIN users u ON u.id = d.user_id LEFT JOIN vehicles v ON v.id = d.vehicle_id
  WHERE u.role = 'driver' AND u.deactivated_at IS NULL AND u.deletion_requested_at IS NULL`;

const CAR_PROBLEMS = `
  SELECT ${DRIVER}, ${DRIVER_PHONE}, v.id AS "vehicleId", v.plate,
         v.problem ->> 'rideId' AS "rideId", (v.problem ->> 'at')::timestamptz AS since
  FROM vehicles v JOIN drivers d ON d.user_id = (v.problem ->> 'driverId')::uuid
  WHERE v.retired_at IS NULL ORDER BY since`;

const UNRESOLVED_CHARGES = `
  SELECT ${DRIVER}, p.ride_id AS "rideId", p.amount, p.confirmed_at AS since
  FROM payments p JOIN drivers d ON d.user_id = p.confirmed_by_driver_id
  WHERE p.state = 'unresolved'
  ORDER BY p.confirmed_at LIMIT ${MOST_ALERTS_OF_A_KIND}`;

const UNHANDLED_RATINGS = `
  SELECT ${DRIVER}, g.ride_id AS "rideId", g.stars, g.created_at AS since
  FROM generate_series(1, $mostStars::int) low (stars), LATERAL (
    SELECT * FROM ratings WHERE num_nonnulls(handled_at) = 0 AND stars = low.stars
    ORDER BY created_at DESC LIMIT ${MOST_ALERTS_OF_A_KIND}
  ) g JOIN drivers d ON d.user_id = g.driver_id
  ORDER BY since DESC LIMIT ${MOST_ALERTS_OF_A_KIND}`;

export const liveQueries = (sql) => ({
  readShifts: async (now) => (await sql(SHIFTS, { now })).map((car) => withHandover(car, now)),
  readPositions: () => sql(POSITIONS),
  readOpenRides: () => sql(OPEN_RIDES),
  readDrivenRides: () => sql(DRIVEN_RIDES),
  readActiveDrivers: (now) => sql(ACTIVE_DRIVERS, { now }),
  readCarProblems: () => sql(CAR_PROBLEMS),
  readUnresolvedCharges: () => sql(UNRESOLVED_CHARGES),
  readUnhandledRatings: (mostStars) => sql(UNHANDLED_RATINGS, { mostStars }),
});
