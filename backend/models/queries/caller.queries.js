import { IS_DORMANT } from './rider.queries.js';

const RIDES_SEARCHED = 50;

const ADD = `
  INSERT INTO users (phone, first_name, is_guest, is_desk_only, created_at)
  VALUES ($phone, $firstName, $isGuest, true, $now)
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

/** The riders behind a number that phones the desk. */
export const callerQueries = (sql) => ({
  addIfNew: (caller) => sql(ADD, caller),
  /** A mobile number's one account, or a landline's guests, whom `firstName` narrows to one. */
  readPeople: (phone, firstName = null) => sql(PEOPLE, { phone, firstName }),
  readRecentRides: (phone, now) => sql(RECENT_RIDES, { phone, now }),
  destroyUnbooked: (addedBefore) => sql(DELETE_UNBOOKED, { addedBefore }),
});
