import { RETRY_WITHIN } from './demand.queries.js';
import { inSpan, local } from './fragments.js';
import { CHARGES, MONEY_ENTRIES, NET_TAKINGS } from './ledger.queries.js';

const secondsBetween = (from, to) => `date_part('epoch', ${to} - ${from})`;
const median = (sql) => `percentile_cont(0.5) WITHIN GROUP (ORDER BY ${sql})`;

export const BOOKED_IN_SPAN = `rides WHERE ${inSpan('created_at')}`;

// A rider who changed cars on the way waited for the first.
const ARRIVED_AT = 'coalesce(first_arrived_at, arrived_at)';
const PROMISED_AT = `coalesce(first_promised_at, assigned_at + promised_pickup_seconds * interval '1 s')`;

// A wait runs from the booking, or from the agreed time. A car that is early makes none.
const waitUntil = (moment) =>
  secondsBetween(`least(coalesce(pickup_at, created_at), ${moment})`, moment);

// The promise is the ETA that the rider saw when a driver was assigned.
export const WAITS = `
  ${median(waitUntil(ARRIVED_AT))}::int AS "waitSeconds",
  ${median(waitUntil(PROMISED_AT))}
    FILTER (WHERE ${ARRIVED_AT} IS NOT NULL)::int AS "promisedSeconds"`;

// Of a rider's tries at one trip only the last counts as lost, and none does once a try is served.
export const IS_LOST_TRIP = `(status = 'no_driver' AND NOT EXISTS (
  SELECT FROM rides retry
  WHERE retry.rider_id = rides.rider_id AND retry.serial > rides.serial
    AND retry.created_at >= rides.created_at AND retry.created_at < rides.status_at + ${RETRY_WITHIN}
    AND retry.status <> 'cancelled'
))`;

// In both, the row with a null hour is the whole day.
const RIDES_BY_HOUR = `
  SELECT date_part('hour', ${local('created_at')}) AS hour, count(*)::int AS booked,
         count(*) FILTER (WHERE is_open)::int AS open,
         count(*) FILTER (WHERE status = 'completed')::int AS completed,
         count(*) FILTER (WHERE status = 'cancelled')::int AS cancelled,
         count(*) FILTER (WHERE ${IS_LOST_TRIP})::int AS "noDriver",
         count(*) FILTER (WHERE status = 'no_driver' AND NOT ${IS_LOST_TRIP})::int AS retried,
         coalesce(sum(fare) FILTER (WHERE ${IS_LOST_TRIP}), 0.00) AS "lostFares", ${WAITS}
  FROM ${BOOKED_IN_SPAN} GROUP BY ROLLUP (1)`;

const TAKINGS_BY_HOUR = `
  SELECT date_part('hour', ${local('e.at')}) AS hour,
         ${CHARGES} AS charges, ${NET_TAKINGS} AS takings
  FROM ${MONEY_ENTRIES} GROUP BY ROLLUP (1)`;

const WAITS_BY_DAY = `
  SELECT (${local('created_at')})::date AS day, ${WAITS} FROM ${BOOKED_IN_SPAN} GROUP BY 1`;

// The promise is the quote's. A trip that changed cars on the way says nothing about it.
const TRIP_TIMES_BY_DAY = `
  SELECT (${local('created_at')})::date AS day,
         ${median(secondsBetween('started_at', 'ended_at'))}::int AS "actualSeconds",
         ${median('(SELECT trip_seconds FROM quotes WHERE id = quote_id)')}::int AS "promisedSeconds"
  FROM ${BOOKED_IN_SPAN} AND ended_at > started_at AND first_started_at IS NULL GROUP BY 1`;

// A promise made under an earlier scale says nothing about the present one.
const SCALE_SET_AT = `(
  SELECT created_at FROM ops_log
  WHERE subject_type = 'settings' AND details -> 'changes' -> 'etaScale' IS NOT NULL
  ORDER BY id DESC LIMIT 1
)`;

const LATENESS = `
  SELECT count(*)::int AS pickups,
         ${median(`${secondsBetween('assigned_at', 'arrived_at')} / promised_pickup_seconds`)} AS ratio
  FROM ${BOOKED_IN_SPAN} AND arrived_at IS NOT NULL AND promised_pickup_seconds > 0
    AND assigned_at >= coalesce(${SCALE_SET_AT}, '-infinity')`;

export const figureQueries = (sql) => ({
  readRidesByHour: (span) => sql(RIDES_BY_HOUR, span),
  readTakingsByHour: (span) => sql(TAKINGS_BY_HOUR, span),
  readWaitsByDay: (span) => sql(WAITS_BY_DAY, span),
  readTripTimesByDay: (span) => sql(TRIP_TIMES_BY_DAY, span),
  readLateness: async (span) => (await sql(LATENESS, span))[0],
});
