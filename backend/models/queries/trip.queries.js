import { prepared } from '../../config/prepared.js';

// What a car has to drive for `rides r` with `quotes q`: the quoted trip, or what is left of it once
// a car has been replaced with the rider aboard.

export const PICKUP = 'coalesce(r.rescue_pickup, q.pickup)';
export const TRIP_SECONDS = 'coalesce(r.rescue_seconds, q.trip_seconds)';
export const IS_STRANDED = '(r.first_started_at IS NOT NULL)';

const OFFERED_TO = `SELECT driver_id FROM ride_events WHERE ride_id = r.id AND step = 'assign'`;
const TAKEN_FROM = 'SELECT driver_id FROM replaced_cars WHERE ride_id = r.id';

const tripBarring = (drivers) => `
  ${PICKUP} AS pickup, ${TRIP_SECONDS} AS "tripSeconds", ${IS_STRANDED} AS "isStranded",
  coalesce(r.rescue_metres, (q.distance_km * 1000)::int) AS "tripMetres", r.pickup_at AS "pickupAt",
  ARRAY(${drivers} UNION ALL SELECT driver_id FROM separated_pairs WHERE rider_id = r.rider_id)
    AS "barredDriverIds"`;

/** What the planner and `canDoRide` read. Dispatch offers a ride to no driver twice. */
export const TRIP_COLUMNS = tripBarring(OFFERED_TO);

/** Ops may offer it again, though not to a replaced driver, whose queued taps would then count. */
export const TRIP_COLUMNS_FOR_OPS = tripBarring(TAKEN_FROM);

const TRIP = prepared(`
  SELECT ${TRIP_COLUMNS_FOR_OPS}, q.dropoff
  FROM rides r JOIN quotes q ON q.id = r.quote_id WHERE r.id = $id`);

export const tripQueries = (sql) => ({
  readTrip: async (id, transaction) => (await sql(TRIP, { id }, transaction))[0],
});
