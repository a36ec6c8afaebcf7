import { REPLACED_REASON } from '@tyari/common/rideStates.js';
import { prepared } from '../../config/prepared.js';
import { IS_WELL_AFTER_OUTAGE } from './outage.queries.js';
import { IS_SILENT } from './position.queries.js';
import { PICKUP } from './trip.queries.js';

// Holding the rider's row keeps a deletion from slipping in beside the booking. A quote for later is
// booked only by its reservation, which gives `$pickupAt`.
const BOOK = prepared(`
  WITH ride AS (
    INSERT INTO rides
      (quote_id, rider_id, fare, pickup_at, pickup_note, link_origin,
       created_at, status_at, deadline_at)
    SELECT q.id, q.rider_id, q.total, $pickupAt, $pickupNote, $linkOrigin, $now, $now, $deadlineAt
    FROM quotes q JOIN users u ON u.id = q.rider_id
    WHERE q.id = $quoteId AND q.rider_id = $riderId
      AND ($pickupAt::timestamptz IS NOT NULL OR q.pickup_at IS NULL AND q.expires_at > $now)
      AND u.role = 'rider' AND u.deletion_requested_at IS NULL
    FOR SHARE OF u
    ON CONFLICT DO NOTHING
    RETURNING id, version, status, rider_id AS "riderId"
  ), event AS (
    INSERT INTO ride_events
      (ride_id, version, step, status, actor_role, actor_id, happened_at, recorded_at)
    SELECT id, version, 'book', status,
           CASE WHEN $pickupAt IS NOT NULL THEN 'system' WHEN $actorId::uuid IS NULL THEN 'rider' ELSE 'ops' END,
           CASE WHEN $pickupAt IS NULL THEN coalesce($actorId, "riderId") END, $now, $now
    FROM ride
  ), logged AS (
    INSERT INTO ops_log (actor_id, action, subject_type, subject_id, created_at)
    SELECT $actorId, 'ride.book', 'ride', id, $now FROM ride WHERE $actorId IS NOT NULL
  )
  SELECT * FROM ride`);

const ABANDONED = `
  SELECT r.id, r.version,
         CASE WHEN NOT d.on_shift THEN 'shift_ended'
              WHEN v.out_of_service THEN 'out_of_service'
              WHEN apart IS NOT NULL THEN '${REPLACED_REASON}'
              WHEN r.deadline_at <= $now THEN 'unanswered'
              ELSE 'silent' END AS reason
  FROM rides r JOIN drivers d ON d.user_id = r.driver_id JOIN vehicles v ON v.id = r.vehicle_id
  LEFT JOIN separated_pairs apart USING (rider_id, driver_id)
  WHERE r.is_open AND r.driver_id IS NOT NULL AND r.status = 'assigned'
    AND (NOT d.on_shift OR v.out_of_service OR apart IS NOT NULL
         OR r.deadline_at <= $now OR (${IS_SILENT} AND ${IS_WELL_AFTER_OUTAGE}))`;

const CAR_IS_COMING = `r.status IN ('assigned', 'en_route')`;

const CLAIM_ETA = prepared(`
  UPDATE rides r SET eta_routed_at = $now FROM quotes q
  WHERE r.id = $rideId AND r.driver_id = $driverId AND q.id = r.quote_id
    AND r.eta_seconds IS NOT NULL AND r.eta_routed_at <= $routedBefore
  RETURNING r.version, ${CAR_IS_COMING} AS "isApproach",
            CASE r.status WHEN 'in_progress' THEN q.dropoff ELSE ${PICKUP} END AS target`);

// In a trip's last two minutes, its drop-off is never put off. So a car that stands still just short
// of it becomes overdue, and dispatch stops counting on it.
const SAVE_ETA = prepared(`
  UPDATE rides r SET eta_seconds = $seconds,
    drop_off_due_at = CASE WHEN r.status = 'in_progress' AND $seconds::int <= 120
      THEN least(r.drop_off_due_at, r.eta_routed_at + $seconds::int * interval '1 s') END
  FROM drivers d
  WHERE r.id = $rideId AND r.version = $version AND r.is_open
    AND d.user_id = r.driver_id AND d.on_shift AND NOT d.off_road
  RETURNING r.id AS "rideId", d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
            d.last_seen_at AS "recordedAt", r.eta_seconds AS "etaSeconds"`);

const CLAIM_FIRST_APPROACH = `
  UPDATE rides r SET approach_geometry = '' FROM quotes q, drivers d
  WHERE r.id = $rideId AND r.driver_id = $driverId AND ${CAR_IS_COMING}
    AND r.approach_geometry IS NULL AND q.id = r.quote_id
    AND d.user_id = r.driver_id AND d.last_lat IS NOT NULL
  RETURNING ${PICKUP} AS pickup, d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading`;

const SAVE_APPROACH = `
  UPDATE rides r SET approach_geometry = $geometry
  WHERE r.id = $rideId AND r.driver_id = $driverId AND ${CAR_IS_COMING}`;

/** The statements behind booking, dispatch, deadlines and ETAs. */
export const rideDispatchQueries = (sql) => ({
  /** Gives the new ride, or nothing if the quote can't be booked or a constraint stood in the way. */
  async book(booking, transaction) {
    const { pickupAt = null, pickupNote = null, actorId = null, linkOrigin = null } = booking;
    return (
      await sql(BOOK, { ...booking, pickupAt, pickupNote, actorId, linkOrigin }, transaction)
    )[0];
  },

  readAbandoned: (now) => sql(ABANDONED, { now }),

  /** Of all servers that ask, one gets the ride's target, and only that one routes to it. */
  claimEta: async ({ rideId, driverId, now, routedBefore }) =>
    (await sql(CLAIM_ETA, { rideId, driverId, now, routedBefore }))[0],

  /** Gives the car's position by now, or nothing if the ride moved on while the engine worked. */
  saveEta: async (rideId, version, seconds) =>
    (await sql(SAVE_ETA, { rideId, version, seconds }))[0],

  /** Gives one server the pickup and the position of a car that has just been assigned. */
  claimFirstApproach: async ({ rideId, driverId }) =>
    (await sql(CLAIM_FIRST_APPROACH, { rideId, driverId }))[0],

  /** Saves nothing if that driver stopped coming while the engine worked. */
  saveApproach: ({ rideId, driverId, geometry }) =>
    sql(SAVE_APPROACH, { rideId, driverId, geometry }),
});
