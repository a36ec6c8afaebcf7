import { randomUUID } from 'node:crypto';
import { hashSecret, newToken } from '../../backend/utils/secrets.js';

/** Puts many signed-in users straight into the database, each driver with a car of their own. */
export async function addCrowd(database, role, count) {
  const users = Array.from({ length: count }, () => ({ id: randomUUID(), token: newToken() }));
  await database.query(
    `WITH crowd AS (
       SELECT id, token_hash, place + (SELECT count(*) FROM users) AS n
       FROM unnest($1::uuid[], $2::text[]) WITH ORDINALITY AS given (id, token_hash, place)
     ), new_users AS (
       INSERT INTO users (id, phone, first_name, role, access, created_at)
       SELECT id, '+597' || 8100000 + n, initcap($3) || ' ' || n, $3,
              CASE $3 WHEN 'ops' THEN 'manager' END, now()
       FROM crowd
     ), new_cars AS (
       INSERT INTO vehicles (id, model, plate, colour)
       SELECT id, 'BYD Dolphin', 'PE ' || n, 'White' FROM crowd WHERE $3 = 'driver'
     ), new_drivers AS (
       INSERT INTO drivers (user_id, full_name, vehicle_id, vetted_on, trained_on)
       SELECT id, 'Driver ' || n, id, current_date, current_date FROM crowd WHERE $3 = 'driver'
     )
     INSERT INTO sessions (token_hash, user_id, expires_at)
     SELECT token_hash, id, now() + interval '1 year' FROM crowd`,
    [users.map(({ id }) => id), users.map(({ token }) => hashSecret(token)), role],
  );
  return users;
}
