// With nothing to send, no success would ever end a run of failures.
const IS_RECENT = `f.last_at > $now::timestamptz - interval '1 hour'`;

const ADD = `
  INSERT INTO delivery_faults AS f (kind, count, since, last_at) VALUES ($kind, 1, $now, $now)
  ON CONFLICT (kind) DO UPDATE
  SET count = CASE WHEN ${IS_RECENT} THEN f.count + 1 ELSE 1 END,
      since = CASE WHEN ${IS_RECENT} THEN f.since ELSE $now END,
      last_at = $now`;

const CLEAR = 'DELETE FROM delivery_faults WHERE kind = $kind';

const RECENT = `SELECT kind, count, since FROM delivery_faults f WHERE ${IS_RECENT} ORDER BY kind`;

/** A kind is `push_failing`, `sms_failing` or `sms_capped`, which are also the desk's alerts. */
export const deliveryFaultQueries = (sql) => ({
  record: (kind, { hasFailed, now }) => sql(hasFailed ? ADD : CLEAR, { kind, now }),
  readRecent: (now) => sql(RECENT, { now }),
});
