import { IS_STRANDED, TRIP_COLUMNS_FOR_OPS } from './trip.queries.js';

const MOST_LISTED = 25;

const ridersWhere = (condition, columns) => `
  SELECT r.id AS "rideId", u.first_name AS "riderName", u.phone AS "riderPhone",
         r.status, r.status_at AS since, ${columns}
  FROM rides r JOIN quotes q ON q.id = r.quote_id JOIN users u ON u.id = r.rider_id
  WHERE ${condition} ORDER BY "isStranded" DESC, since LIMIT ${MOST_LISTED}`;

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
  ORDER BY since LIMIT ${MOST_LISTED}`;

/** Rides that lack a car or have lost one, for the desk's alerts. */
export const unservedRideQueries = (sql) => ({
  /** Those that have had no car in sight `since` then or longer, and all whose rider is stranded. */
  readWaiting: (since) => sql(WAITING, { since }),

  /** Those that had a driver, ended without one `since` then, and have not been booked again. */
  readDropped: (since) => sql(DROPPED, { since }),

  readChargedByReplacedCar: () => sql(CHARGED_BY_REPLACED_CAR),
});
