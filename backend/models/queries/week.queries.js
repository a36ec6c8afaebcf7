import { absencesOf } from './attendance.js';
import { BOOKED_IN_SPAN, IS_LOST_TRIP, WAITS } from './figure.queries.js';
import { PERIODS } from './timesheet.queries.js';

// An hour's index counts from the first hour of the span.
const hourIndexOf = (moment) =>
  `floor(date_part('epoch', ${moment} - $since::timestamptz) / 3600)::int`;

const RIDES_BY_HOUR = `
  SELECT ${hourIndexOf('created_at')} AS "hourIndex", count(*)::int AS booked,
         count(*) FILTER (WHERE ${IS_LOST_TRIP})::int AS "noDriver", ${WAITS}
  FROM ${BOOKED_IN_SPAN} GROUP BY 1`;

const WORK_BY_HOUR = `
  SELECT ${hourIndexOf('hour')} AS "hourIndex",
         sum(date_part('epoch', least(ends, hour + interval '1 hour') - greatest(begins, hour))) AS seconds
  FROM shifts s, ${PERIODS},
       greatest(p.started_at, s.started_at, $since) begins,
       least(p.ended_at, s.ended_at, $until, $now) ends,
       generate_series(date_trunc('hour', begins, 'UTC'), ends, interval '1 hour') hour
  WHERE s.started_at < $until AND (s.ended_at > $since OR s.ended_at IS NULL)
    AND p.activity = 'work' AND begins < ends
  GROUP BY 1`;

const ROSTER = `
  SELECT d.vehicle_id AS "vehicleId", d.hours, ${absencesOf('d')} AS absences,
         u.created_at AS "joinedAt", least(u.deactivated_at, u.deletion_requested_at) AS "leftAt"
  FROM drivers d JOIN users u ON u.id = d.user_id
  WHERE d.hours IS NOT NULL AND d.vehicle_id IS NOT NULL`;

export const weekQueries = (sql) => ({
  readRidesByHour: (span) => sql(RIDES_BY_HOUR, span),
  readWorkByHour: (span, now) => sql(WORK_BY_HOUR, { ...span, now }),
  readRoster: () => sql(ROSTER),
});
