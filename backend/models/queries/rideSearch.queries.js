import { isOpen } from '@tyari/common/rideStates.js';
import { selectPage } from './selectPage.js';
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

const EXACT_MATCHES = `
  SELECT coalesce($rideId, (SELECT ride_id FROM receipts WHERE number = $receiptNumber)) AS "rideId",
         (SELECT id FROM users WHERE phone = $phone AND deletion_requested_at IS NULL) AS "riderId",
         (SELECT id FROM vehicles WHERE plate_key = $plateKey ORDER BY retired_at DESC LIMIT 1)
           AS "vehicleId"`;

export const rideSearchQueries = (sql) => ({
  findExactMatches: async (keys) => (await sql(EXACT_MATCHES, keys))[0],

  search(filters) {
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
    return selectPage(sql, { ...RIDES, from, where }, filters);
  },
});
