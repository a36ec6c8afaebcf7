import { isOpen } from '@tyari/common/rideStates.js';
import { matchesSearch } from './wordSearch.js';

const RIDES = {
  columns: `
    r.id, r.status, r.fare, q.distance_km AS "distanceKm", r.created_at AS "createdAt",
    q.pickup ->> 'label' AS "pickupLabel", q.dropoff ->> 'label' AS "dropoffLabel",
    u.first_name AS "riderName", u.phone AS "riderPhone",
    d.full_name AS "driverName", r.vehicle ->> 'plate' AS plate`,
  order: { 'r.created_at': 'timestamptz', 'r.serial': 'bigint' },
  newestFirst: true,
};

// LIMIT and OFFSET fence a subquery off from the planner, which would otherwise read every user for
// a search, or all of a driver's past to find their one open ride.
const OPEN_RIDES = '(SELECT * FROM rides WHERE is_open OFFSET 0)';
const RIDE_JOINS = `
  CROSS JOIN LATERAL (SELECT * FROM quotes WHERE id = r.quote_id LIMIT 1) q
  CROSS JOIN LATERAL (SELECT * FROM users WHERE id = r.rider_id LIMIT 1) u
  LEFT JOIN LATERAL (SELECT * FROM drivers WHERE user_id = r.driver_id LIMIT 1) d ON true`;

const RIDE_HAS_WORDS = matchesSearch(
  'u.first_name',
  'u.phone',
  "q.pickup ->> 'label'",
  "q.dropoff ->> 'label'",
  'd.full_name',
  "r.vehicle ->> 'plate'",
);

const FEEDBACK = {
  columns: `
    g.ride_id AS "rideId", g.stars, g.feedback, g.created_at AS "createdAt",
    g.driver_id AS "driverId", g.handled_at AS "handledAt",
    (SELECT full_name FROM drivers WHERE user_id = g.driver_id) AS "driverName",
    (SELECT first_name FROM users WHERE id = g.handled_by_id) AS "handledByName",
    (SELECT u.first_name FROM rides r JOIN users u ON u.id = r.rider_id WHERE r.id = g.ride_id)
      AS "riderName"`,
  from: 'ratings g',
  order: { 'g.created_at': 'timestamptz', 'g.ride_id': 'uuid' },
  newestFirst: true,
};

const EXACT_MATCHES = `
  SELECT coalesce($rideId, (SELECT ride_id FROM receipts WHERE number = $receiptNumber)) AS "rideId",
         (SELECT id FROM users WHERE phone = $phone AND deletion_requested_at IS NULL) AS "riderId",
         (SELECT id FROM vehicles WHERE plate_key = $plateKey ORDER BY retired_at DESC LIMIT 1)
           AS "vehicleId"`;

const EVENTS = `
  SELECT e.version, e.step, e.happened_at AS at, e.note AS reason, e.actor_role AS "actorRole",
         u.first_name AS "actorName", d.full_name AS "driverName"
  FROM ride_events e
  LEFT JOIN users u ON u.id = e.actor_id
  LEFT JOIN drivers d ON d.user_id = e.driver_id
  WHERE e.ride_id = $rideId
  ORDER BY e.version`;

export const rideQueries = ({ select, selectOne, selectPage }) => ({
  findExactMatches: (keys) => selectOne(EXACT_MATCHES, keys),
  readRideEvents: (rideId) => select(EVENTS, { rideId }),

  pageOfRides(filters) {
    const { q, status, rideId, riderId, driverId, vehicleId, since, until } = filters;
    const where = [
      status && status !== 'open' && 'r.status = $status',
      rideId && 'r.id = $rideId',
      riderId && 'r.rider_id = $riderId',
      driverId && 'r.driver_id = $driverId',
      vehicleId && 'r.vehicle_id = $vehicleId',
      // The planner cannot know this, and would look through all of a driver's rides.
      status === 'no_driver' && (driverId || vehicleId) && 'false',
      since && 'r.created_at >= $since',
      until && 'r.created_at < $until',
      q && RIDE_HAS_WORDS,
    ];
    const from = `${status === 'open' || isOpen(status) ? OPEN_RIDES : 'rides'} r ${RIDE_JOINS}`;
    return selectPage({ ...RIDES, from, where }, filters);
  },

  pageOfFeedback(filters) {
    const { stars, driverId, handled, since, until } = filters;
    const where = [
      stars && 'g.stars = $stars',
      driverId && 'g.driver_id = $driverId',
      handled !== undefined && 'num_nonnulls(g.handled_at) = $handled::boolean::int',
      since && 'g.created_at >= $since',
      until && 'g.created_at < $until',
    ];
    return selectPage({ ...FEEDBACK, where }, filters);
  },
});
