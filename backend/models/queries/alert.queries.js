import { absencesOf, ofLatestShift } from './attendance.js';
import { BATTERY_COLUMNS } from './carCondition.queries.js';
import { isActive } from './fragments.js';
import { IS_STRANDED, TRIP_COLUMNS_FOR_OPS, TRIP_SECONDS } from './trip.queries.js';

const MOST_ALERTS_OF_A_KIND = 25;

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
  WHERE u.role = 'driver' AND ${isActive('u')}`;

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

const ridersWhere = (condition, columns) => `
  SELECT r.id AS "rideId", u.first_name AS "riderName", u.phone AS "riderPhone",
         r.status, r.status_at AS since, ${columns}
  FROM rides r JOIN quotes q ON q.id = r.quote_id JOIN users u ON u.id = r.rider_id
  WHERE ${condition} ORDER BY "isStranded" DESC, since LIMIT ${MOST_ALERTS_OF_A_KIND}`;

const WAITING = ridersWhere(
  `r.deadline_at IS NOT NULL AND r.status = 'requested'
   AND (${IS_STRANDED} OR r.awaited_driver_id IS NULL AND r.status_at <= $since)`,
  `${IS_STRANDED} AS "isStranded"`,
);

// No ride lasts a day, and the index is on the time of booking.
const DROPPED = ridersWhere(
  `r.status = 'no_driver' AND r.created_at > $since::timestamptz - interval '1 day'
   AND r.status_at > $since AND (${IS_STRANDED} OR r.lost_driver_id IS NOT NULL)
   AND u.deletion_requested_at IS NULL
   AND NOT EXISTS (SELECT FROM rides WHERE rider_id = r.rider_id AND serial > r.serial)`,
  TRIP_COLUMNS_FOR_OPS,
);

const CHARGED_BY_REPLACED_CAR = `
  SELECT c.ride_id AS "rideId", c.driver_id AS "driverId", d.full_name AS "driverName",
         u.phone AS "driverPhone", c.amount, c.since
  FROM open_replaced_car_charges c
  JOIN drivers d ON d.user_id = c.driver_id JOIN users u ON u.id = c.driver_id
  ORDER BY since LIMIT ${MOST_ALERTS_OF_A_KIND}`;

/** What the desk's alerts are worked out from. */
export const alertQueries = (sql) => ({
  readDrivenRides: () => sql(DRIVEN_RIDES),
  readActiveDrivers: (now) => sql(ACTIVE_DRIVERS, { now }),
  readCarProblems: () => sql(CAR_PROBLEMS),
  readUnresolvedCharges: () => sql(UNRESOLVED_CHARGES),
  readUnhandledRatings: (mostStars) => sql(UNHANDLED_RATINGS, { mostStars }),
  readReplacedCarCharges: () => sql(CHARGED_BY_REPLACED_CAR),

  /** Those that have had no car in sight `since` then or longer, and all whose rider is stranded. */
  readWaitingRides: (since) => sql(WAITING, { since }),

  /** Those that had a driver, ended without one `since` then, and have not been booked again. */
  readDroppedRides: (since) => sql(DROPPED, { since }),
});
