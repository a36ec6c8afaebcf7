import {
  CANCEL_LIMIT,
  DORMANT_AFTER_MS,
  MOST_STARS_OF_A_LOW_RATING,
  PAGE_SIZE,
} from '@tyari/common/limits.js';
import { NO_SHOW_REASON } from '@tyari/common/rideStates.js';
import { prepared } from '../../config/prepared.js';
import { msAgo } from './fragments.js';

// A caller has rides, and may never have had a session.
const LAST_USED_AT = `greatest(
  u.created_at, u.last_session_at,
  (SELECT created_at FROM rides WHERE rider_id = u.id ORDER BY serial DESC LIMIT 1))`;

/** Whether the number of the account `u` may have a new holder by `$now`. */
export const IS_DORMANT = `(u.role = 'rider'
  AND ${LAST_USED_AT} <= ${msAgo(DORMANT_AFTER_MS)})`;

const IS_USER_DORMANT = `SELECT FROM users u WHERE id = $userId AND ${IS_DORMANT}`;

// Deleting an account and signing up again must not shake off a block or a wait. A landline's guests
// and a recycled number's holders are different people.
const ACCOUNTS_OF_SAME_PERSON = `
  SELECT other.id FROM users own JOIN users other ON other.phone = own.phone
  WHERE own.id = $riderId
    AND (other.id = own.id OR NOT (own.is_guest OR num_nonnulls(own.number_lost_at, other.number_lost_at) > 0))`;

const CANCELLED_ON_A_DRIVER = `cancelled_by = 'rider' AND driver_id IS NOT NULL`;
const CANCEL_WINDOW = `interval '${CANCEL_LIMIT.withinMs} milliseconds'`;
const RECENT_CANCELS = `rides
  WHERE ${CANCELLED_ON_A_DRIVER} AND status_at > $now::timestamptz - ${CANCEL_WINDOW}`;
const WAITS_UNTIL = `
  (array_agg(status_at ORDER BY status_at DESC))[${CANCEL_LIMIT.rides}] + ${CANCEL_WINDOW}`;

const STANDING = prepared(`
  WITH accounts AS (${ACCOUNTS_OF_SAME_PERSON})
  SELECT block.*, wait.*
  FROM (SELECT ${WAITS_UNTIL} AS "waitsUntil" FROM ${RECENT_CANCELS} AND rider_id IN (TABLE accounts)) wait
  LEFT JOIN (
    SELECT blocked_at AS "blockedAt", (
      SELECT text FROM rider_notes WHERE rider_id = users.id AND action = 'blocked' ORDER BY id DESC LIMIT 1
    ) AS "blockReason"
    FROM users
    WHERE id IN (TABLE accounts) AND blocked_at IS NOT NULL ORDER BY blocked_at DESC LIMIT 1
  ) block ON true`);

const UNBLOCK = `
  UPDATE users SET blocked_at = NULL
  WHERE id IN (${ACCOUNTS_OF_SAME_PERSON}) AND blocked_at IS NOT NULL RETURNING id`;

const MADE_TO_WAIT = `
  SELECT w.*, u.first_name AS "riderName", u.phone AS "riderPhone"
  FROM (
    SELECT rider_id AS "riderId", count(*)::int, max(status_at) AS since, ${WAITS_UNTIL} AS until
    FROM ${RECENT_CANCELS} GROUP BY rider_id
  ) w JOIN users u ON u.id = w."riderId"
  WHERE w.until IS NOT NULL ORDER BY w.since`;

const hasRideWith = (table, condition = 'true') => `EXISTS (
  SELECT FROM rides r JOIN ${table} ON ride_id = r.id WHERE r.rider_id = u.id AND ${condition})`;

/** Each reason to keep a closed rider's account from being erased at once. */
const HOLDS = {
  unpaid_fare: `EXISTS (SELECT FROM uncollected_fares WHERE kind = 'unpaid' AND rider_id = u.id)`,
  unresolved_charge: [
    hasRideWith('payments', `state = 'unresolved'`),
    hasRideWith('open_replaced_car_charges'),
  ].join(' OR '),
  open_alarm: hasRideWith('alarms', 'closed_at IS NULL'),
  low_feedback: hasRideWith(
    'ratings',
    `handled_at IS NULL AND stars <= ${MOST_STARS_OF_A_LOW_RATING}`,
  ),
  blocked: 'u.blocked_at IS NOT NULL',
  number_lost: 'u.number_lost_at IS NOT NULL',
};

/** The reasons to hold the account `u`, as an array. */
export const HELD_FOR = `array_remove(ARRAY[${Object.entries(HOLDS).map(
  ([reason, applies]) => `CASE WHEN ${applies} THEN '${reason}' END`,
)}], NULL)`;

const HOLD_OPEN_CASES = `
  UPDATE users u SET is_held = true
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL AND NOT is_held AND ${HELD_FOR} <> '{}'`;

const RIDERS = `
  SELECT id, first_name AS "firstName", phone, is_guest AS "isGuest", created_at AS "createdAt",
         ${LAST_USED_AT} AS "lastUsedAt", ${IS_DORMANT} AS "isDormant",
         number_lost_at AS "numberLostAt",
         deletion_requested_at AS "closedAt", erased_at AS "erasedAt"
  FROM users u WHERE role = 'rider'`;

const RIDE_COUNTS = `
  SELECT count(*) FILTER (WHERE status = 'completed')::int AS completed,
         count(*) FILTER (WHERE ${CANCELLED_ON_A_DRIVER})::int AS cancelled,
         count(*) FILTER (WHERE cancel_code = '${NO_SHOW_REASON}')::int AS "noShows"
  FROM rides WHERE rider_id = $riderId`;

export const riderQueries = (sql) => ({
  isDormant: async (userId, now, transaction) =>
    (await sql(IS_USER_DORMANT, { userId, now }, transaction)).length > 0,

  read: async (riderId, now) => (await sql(`${RIDERS} AND id = $riderId`, { riderId, now }))[0],

  /** Closed accounts too, until they are erased. */
  readByPhone: (phone, now) =>
    sql(`${RIDERS} AND phone = $phone ORDER BY "lastUsedAt" DESC LIMIT ${PAGE_SIZE}`, {
      phone,
      now,
    }),

  /** What stops the rider from booking: `{ blockedAt, blockReason, waitsUntil }`, each or null. */
  readStanding: async (riderId, now, transaction) =>
    (await sql(STANDING, { riderId, now }, transaction))[0],
  readMadeToWait: (now) => sql(MADE_TO_WAIT, { now }),
  readRideCounts: async (riderId) => (await sql(RIDE_COUNTS, { riderId }))[0],

  /** Tells whether there was a block. */
  unblock: async (riderId, transaction) =>
    (await sql(UNBLOCK, { riderId }, transaction)).length > 0,

  holdOpenCases: () => sql(HOLD_OPEN_CASES),
});
