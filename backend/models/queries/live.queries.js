import { ofLatestShift } from './attendance.js';
import { CONDITION_COLUMNS, withHandover } from './carCondition.queries.js';
import { PICKUP } from './trip.queries.js';

const SHIFTS = `
  SELECT d.user_id AS "driverId", d.full_name AS "fullName", d.photo_url AS "photoUrl",
         json_build_object('model', v.model, 'plate', v.plate, 'colour', v.colour) AS vehicle,
         ${ofLatestShift('d', 'started_at')} AS "startedAt",
         d.pause, d.wait_at AS "waitAt", ${CONDITION_COLUMNS}
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id WHERE d.on_shift`;

const POSITIONS = `
  SELECT user_id AS "driverId", last_lat AS lat, last_lng AS lng, last_seen_at AS "recordedAt"
  FROM drivers WHERE on_shift`;

const OPEN_RIDES = `
  SELECT r.id, r.version, r.status, r.driver_id AS "driverId", r.arrived_at AS "arrivedAt",
         (SELECT ${PICKUP} FROM quotes q WHERE q.id = r.quote_id) AS pickup,
         (SELECT json_build_object('firstName', first_name) FROM users WHERE id = r.rider_id) AS rider
  FROM rides r WHERE r.is_open`;

export const liveQueries = (sql) => ({
  readShifts: async (now) => (await sql(SHIFTS, { now })).map((car) => withHandover(car, now)),
  readPositions: () => sql(POSITIONS),
  readOpenRides: () => sql(OPEN_RIDES),
});
