import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { msAgo } from './fragments.js';

/** A condition: by `$now`, every phone has had the time to report since the last outage. */
export const IS_WELL_AFTER_OUTAGE = `(
  SELECT outage_ended_at < ${msAgo(DRIVER_SILENT_AFTER_MS)} FROM heartbeat
)`;

// While one of these is locked, as by a migration, no driver can answer. That is an outage too.
const CHECK_WRITABLE = `
  LOCK TABLE sessions, users, quotes, rides, ride_events, drivers, vehicles, notifications
  IN ROW EXCLUSIVE MODE NOWAIT`;

// This changes no row, but a read-only database refuses it.
const EMPTY_WRITE = 'DELETE FROM planning_lease WHERE false';

const LOCK_HEARTBEAT = 'SELECT beat_at AS "beatAt" FROM heartbeat FOR UPDATE';
const BEAT = 'UPDATE heartbeat SET beat_at = greatest(beat_at, $now)';
const NOTE_END = 'UPDATE heartbeat SET outage_ended_at = $now';

const LOST_TIME = '($now::timestamptz - $since::timestamptz)';

const extend = (table) => `
  UPDATE ${table} SET expires_at = expires_at + ${LOST_TIME} WHERE expires_at > $since`;

const EXTEND_DESK_GRACE = `
  UPDATE reservations SET doubted_since = doubted_since + ${LOST_TIME}
  WHERE status = 'booked' AND doubted_since <= $since`;

// Only a notification that is checked against its ride is sure to be true still.
const EXTEND_EXPIRIES = `
  WITH quoted AS (${extend('quotes')}), coded AS (${extend('sign_in_codes')}),
       doubted AS (${EXTEND_DESK_GRACE})
  ${extend('notifications')} AND while_ride IS NOT NULL`;

export const outageQueries = (sql) => ({
  /** Gives the time of the last beat. Fails if rides cannot be served. */
  async lockHeartbeat(transaction) {
    await sql(CHECK_WRITABLE, undefined, transaction);
    return (await sql(LOCK_HEARTBEAT, undefined, transaction))[0].beatAt;
  },
  tryWrite: () => sql(EMPTY_WRITE),
  beat: (now, transaction) => sql(BEAT, { now }, transaction),
  noteEnd: (now, transaction) => sql(NOTE_END, { now }, transaction),
  extendExpiries: ({ since, now }, transaction) =>
    sql(EXTEND_EXPIRIES, { since, now }, transaction),
});
