import { DAY, DRIVER_SEARCH_MS, PAYING_MS } from '@tyari/common/limits.js';
import { prepared } from '../../config/prepared.js';
import { later } from '../../utils/clock.js';
import { ELIGIBILITY_COLUMNS, withHandover } from './carCondition.queries.js';
import { IS_AVAILABLE } from './position.queries.js';
import { TRIP_COLUMNS, TRIP_SECONDS } from './trip.queries.js';

const BOARDING_SECONDS = 60;

const IS_WAITING = `deadline_at IS NOT NULL AND status = 'requested'`;

const WAITING_RIDES = prepared(`
  SELECT r.id, r.version, r.created_at AS "createdAt", r.deadline_at AS "deadlineAt",
         r.awaited_driver_id AS "awaitedDriverId", ${TRIP_COLUMNS}, q.dropoff
  FROM rides r JOIN quotes q ON q.id = r.quote_id
  WHERE ${IS_WAITING} ORDER BY "isStranded" DESC, r.deadline_at, r.serial LIMIT $most`);

// Until the first ETA of a trip is routed, `eta_seconds` counts from its start.
const DROP_OFF_AT = `CASE
  WHEN r.status = 'in_progress' THEN coalesce(
    r.drop_off_due_at, greatest(r.started_at, r.eta_routed_at) + r.eta_seconds * interval '1 s'
  )
  WHEN r.status = 'awaiting_payment' AND r.card_declined_at IS NULL THEN r.ended_at
  WHEN r.started_at IS NULL AND $evenIfFetching THEN greatest(
    $now, r.pickup_at, r.eta_routed_at + r.eta_seconds * interval '1 s'
  ) + (SELECT ${BOARDING_SECONDS} + ${TRIP_SECONDS} FROM quotes q WHERE id = r.quote_id) * interval '1 s'
END`;

const carsWith = (...moreColumns) =>
  prepared(`
  SELECT d.user_id AS "driverId", d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
         ${[ELIGIBILITY_COLUMNS, ...moreColumns]}, finish.free_at AS "freeAt",
         CASE WHEN r.id IS NOT NULL THEN (
           SELECT json_build_object(
             'lat', dropoff -> 'lat', 'lng', dropoff -> 'lng',
             'metresLeft', round(distance_km * 1000 * CASE WHEN r.started_at IS NULL THEN 1
               ELSE r.eta_seconds::numeric / greatest(trip_seconds, 1) END),
             'isAwaited', d.user_id IN (SELECT awaited_driver_id FROM rides WHERE ${IS_WAITING})
           ) FROM quotes WHERE id = r.quote_id
         ) END AS "tripEnd"
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id
  LEFT JOIN rides r ON r.is_open AND r.driver_id IS NOT NULL AND r.driver_id = d.user_id,
  LATERAL (SELECT ${DROP_OFF_AT} + interval '${PAYING_MS} ms' AS free_at) finish
  WHERE ${IS_AVAILABLE} AND (r.id IS NULL OR finish.free_at < $freeBy)`);

const CARS = carsWith();
const CARS_WITH_ADVICE = carsWith(
  'd.off_road AS "offRoad"',
  'd.wait_at AS "waitAt"',
  'd.wait_advised_at AS "waitAdvisedAt"',
);

/** A finishing car is planned with as it will be at its drop-off. */
function asWhenFree(car) {
  if (!car.tripEnd) return car;
  const { lat, lng, metresLeft, isAwaited } = car.tripEnd;
  const spareMetres = car.spareMetres && car.spareMetres - metresLeft;
  return Object.assign(car, { lat, lng, heading: null, spareMetres, isAwaited });
}

async function readCars(sql, query, { now, withinMs, evenIfFetching = false }) {
  const cars = await sql(query, { now, freeBy: later(now, withinMs), evenIfFetching });
  return cars.map((car) => asWhenFree(withHandover(car, now)));
}

const CLAIM_LEASE = `
  INSERT INTO planning_lease (holder, expires_at) VALUES ($holder, now() + $ms * interval '1 ms')
  ON CONFLICT (only_row) DO UPDATE SET holder = excluded.holder, expires_at = excluded.expires_at
  WHERE planning_lease.holder = excluded.holder OR planning_lease.expires_at < now()
  RETURNING holder`;

const FREE_LEASE = 'DELETE FROM planning_lease WHERE holder = $holder';

/** What the planner is given, and which server runs it. */
export const planningQueries = (sql) => ({
  readWaitingRides: (most) => sql(WAITING_RIDES, { most }),

  /** The idle cars, and those that should be free before a search that starts now ends. */
  readCars: (now) => readCars(sql, CARS, { now, withinMs: DRIVER_SEARCH_MS }),

  /** Those that are free within the given time, with where each was advised to wait. */
  readCarsWithAdvice: (now, withinMs) => readCars(sql, CARS_WITH_ADVICE, { now, withinMs }),

  /** Also every car with a ride, since any of them could be free by an agreed time. */
  readAllCars: (now) => readCars(sql, CARS, { now, withinMs: DAY, evenIfFetching: true }),

  claimLease: async (holder, ms) => (await sql(CLAIM_LEASE, { holder, ms })).length > 0,
  freeLease: (holder) => sql(FREE_LEASE, { holder }),
});
