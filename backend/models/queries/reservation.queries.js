import { PAGE_SIZE } from '@tyari/common/limits.js';
import { prepared } from '../../config/prepared.js';
import { absencesOf } from './attendance.js';
import { ELIGIBILITY_COLUMNS, withHandover } from './carCondition.queries.js';
import { isActive, lockNamed } from './fragments.js';
import { IS_AVAILABLE } from './position.queries.js';
import { IS_STRANDED } from './trip.queries.js';

const LOCK_SLOTS = lockNamed('reservations');

const COLUMNS = `
  b.id, b.rider_id AS "riderId", b.pickup_at AS "pickupAt", b.pickup_note AS "pickupNote", b.status,
  b.ride_id AS "rideId", b.cancel_reason AS "cancelReason", b.reminded_at AS "remindedAt",
  b.doubted_since AS "doubtedSince", b.warned_at AS "warnedAt",
  q.pickup, q.dropoff, q.total AS fare, q.currency, q.distance_km AS "distanceKm",
  q.trip_seconds AS "tripSeconds", (q.distance_km * 1000)::int AS "tripMetres",
  u.first_name AS "riderName", u.phone AS "riderPhone"`;

const TABLES = `reservations b JOIN quotes q ON q.id = b.quote_id JOIN users u ON u.id = b.rider_id`;

const BY_ID = `SELECT ${COLUMNS} FROM ${TABLES} WHERE b.id = $id`;

const OF_RIDER = `
  SELECT * FROM (
    SELECT ${COLUMNS} FROM ${TABLES} WHERE b.rider_id = $riderId
    ORDER BY b.status = 'booked' DESC, b.created_at DESC LIMIT ${PAGE_SIZE}
  ) newest ORDER BY status = 'booked' DESC, "pickupAt", id`;

const TO_COME = prepared(`
  SELECT ${COLUMNS}, (u.role <> 'rider' OR u.deletion_requested_at IS NOT NULL) AS "hasRiderLeft",
         last_ride.is_open IS TRUE AS "isRiderOnRide", last_ride.id AS "lastRideId",
         last_ride.status_at AS "lastRideAt",
         ARRAY(SELECT driver_id FROM separated_pairs WHERE rider_id = u.id) AS "barredDriverIds"
  FROM ${TABLES} LEFT JOIN LATERAL (
    SELECT id, is_open, status_at FROM rides WHERE rider_id = u.id ORDER BY serial DESC LIMIT 1
  ) last_ride ON true
  WHERE b.status = 'booked' AND b.pickup_at <= $until
  ORDER BY b.pickup_at, b.created_at, b.id`);

// A landline gets no text, so someone has to phone. A new quote shows that they did.
const FAILED_UNTOLD = `
  SELECT ${COLUMNS} FROM ${TABLES}
  WHERE b.status IN ('cancelled', 'dispatched') AND b.pickup_at > $since
    AND (b.cancel_reason = ANY ($reasons) OR (SELECT status FROM rides WHERE id = b.ride_id) = 'no_driver')
    AND u.is_guest AND u.deletion_requested_at IS NULL
    AND NOT EXISTS (SELECT FROM quotes WHERE rider_id = u.id AND expires_at > coalesce(b.doubted_since, b.pickup_at) AND id <> q.id)
  ORDER BY b.pickup_at`;

const WITH_OPEN_RIDE = 'rides r JOIN reservations b ON b.quote_id = r.quote_id AND r.is_open';

const TAKEN_SLOTS = `
  SELECT b.id, b.status, b.rider_id AS "riderId", b.pickup_at AS "pickupAt",
         q.trip_seconds AS "tripSeconds"
  FROM (
    SELECT * FROM reservations WHERE status = 'booked' UNION ALL SELECT b.* FROM ${WITH_OPEN_RIDE}
  ) b JOIN quotes q ON q.id = b.quote_id`;

const WITH_OUTDATED_WARNING = `
  SELECT b.id, b.rider_id AS "riderId", b.warned_at IS NULL AS "lacksCar" FROM ${WITH_OPEN_RIDE}
  WHERE NOT ${IS_STRANDED} AND CASE
    WHEN b.warned_at IS NOT NULL THEN r.status = 'en_route'
    ELSE r.status = 'requested' AND r.awaited_driver_id IS NULL
      AND r.status_at <= $searchingSince AND r.deadline_at > $now
  END`;

const ABLE_DRIVERS = `
  SELECT d.user_id AS "driverId", d.vehicle_id AS "vehicleId", d.on_shift AS "onShift", d.hours,
         d.pause IS NOT NULL OR d.paused_by_ops AS "isPaused", ${absencesOf('d')} AS absences,
         d.on_shift AND NOT ${IS_AVAILABLE} AS "isHeldUp", ${ELIGIBILITY_COLUMNS}
  FROM drivers d JOIN users u ON u.id = d.user_id JOIN vehicles v ON v.id = d.vehicle_id
  WHERE u.role = 'driver' AND ${isActive('u')} AND v.retired_at IS NULL
    AND NOT v.out_of_service AND (d.on_shift OR num_nulls(d.hours, d.vetted_on, d.trained_on) = 0)`;

export const reservationQueries = (sql) => ({
  /** Holds up every other taking of a slot until the transaction ends. */
  lockSlots: (transaction) => sql(LOCK_SLOTS, {}, transaction),

  read: async (id, transaction) => (await sql(BY_ID, { id }, transaction))[0],
  readOfRider: (riderId) => sql(OF_RIDER, { riderId }),

  /** Those that are still booked, the soonest first. */
  readToCome: (until = 'infinity') => sql(TO_COME, { until }),
  readFailedUntold: (reasons, since) => sql(FAILED_UNTOLD, { reasons, since }),

  /** A reservation keeps its slot until its ride is over. */
  readTakenSlots: (transaction) => sql(TAKEN_SLOTS, {}, transaction),

  /** Those whose ride has no car in sight though the rider is not warned, or has one again. */
  readWithOutdatedWarning: (searchingSince, now) =>
    sql(WITH_OUTDATED_WARNING, { searchingSince, now }),

  /** Those with a car in service who are on shift, or have fixed hours and may start one. */
  readAbleDrivers: async (now, transaction) =>
    (await sql(ABLE_DRIVERS, { now }, transaction)).map((driver) => withHandover(driver, now)),
});
