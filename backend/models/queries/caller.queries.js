import { IS_DORMANT } from './rider.queries.js';

const RIDES_SEARCHED = 50;

const ADD = `
  INSERT INTO users (phone, first_name, language, is_guest, is_desk_only, created_at)
  VALUES ($phone, $firstName, coalesce($language, 'en'), $isGuest, true, $now)
  ON CONFLICT DO NOTHING`;

const ON_NUMBER = 'u.phone = $phone AND u.deletion_requested_at IS NULL';

const PEOPLE = `
  SELECT id, role, first_name AS "firstName", language, is_desk_only AS "isDeskOnly"
  FROM users u
  WHERE ${ON_NUMBER}
    AND (NOT is_guest OR $firstName::text IS NULL OR search_key(first_name) = search_key($firstName))
  ORDER BY created_at DESC, first_name`;

const RECENT_RIDES = `
  SELECT r.id, r.status, r.first_name AS "firstName", q.pickup, q.dropoff
  FROM (
    SELECT r.id, r.serial, r.status, r.quote_id, u.first_name
    FROM users u JOIN rides r ON r.rider_id = u.id
    WHERE ${ON_NUMBER} AND NOT ${IS_DORMANT} ORDER BY r.serial DESC LIMIT ${RIDES_SEARCHED}
  ) r JOIN quotes q ON q.id = r.quote_id
  ORDER BY r.serial DESC`;

const DELETE_UNBOOKED = `
  DELETE FROM users u
  WHERE is_desk_only AND role = 'rider' AND blocked_at IS NULL AND created_at < $addedBefore
    AND NOT EXISTS (SELECT FROM quotes WHERE rider_id = u.id)`;

const NOTE_QUOTED = `
  INSERT INTO quoted_callers (quote_id, phone, first_name, language)
  VALUES ($quoteId, $phone, $firstName, $language)`;

// An account that was closed at its owner's wish takes its quotes with it.
const QUOTED = `
  SELECT c.phone, c.first_name AS "firstName", c.language
  FROM quoted_callers c JOIN quotes q ON q.id = c.quote_id JOIN users u ON u.id = q.rider_id
  WHERE c.quote_id = $quoteId AND u.role = 'rider'
    AND (u.deletion_requested_at IS NULL OR u.number_lost_at IS NOT NULL)`;

const GIVE_QUOTE = `
  WITH given AS (DELETE FROM quoted_callers WHERE quote_id = $quoteId RETURNING quote_id)
  UPDATE quotes SET rider_id = $riderId WHERE id IN (TABLE given) AND rider_id <> $riderId`;

const FORGET_QUOTED = `
  DELETE FROM quoted_callers USING quotes WHERE id = quote_id AND rider_id = $riderId`;

/** The riders behind a number that phones the desk. */
export const callerQueries = (sql) => ({
  addIfNew: (caller, transaction) => sql(ADD, caller, transaction),
  /** A mobile number's one account, or a landline's guests, whom `firstName` narrows to one. */
  readPeople: ({ phone, firstName = null }, transaction) =>
    sql(PEOPLE, { phone, firstName }, transaction),
  readRecentRides: (phone, now) => sql(RECENT_RIDES, { phone, now }),
  noteQuoted: (caller) => sql(NOTE_QUOTED, caller),
  readQuoted: async (quoteId, transaction) => (await sql(QUOTED, { quoteId }, transaction))[0],
  giveQuote: (quoteId, riderId, transaction) => sql(GIVE_QUOTE, { quoteId, riderId }, transaction),
  forgetQuoted: (riderId, transaction) => sql(FORGET_QUOTED, { riderId }, transaction),
  destroyUnbooked: (addedBefore) => sql(DELETE_UNBOOKED, { addedBefore }),
});
