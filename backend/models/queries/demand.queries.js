// The lock on the marker lets only one server count a booking.
const TAKE_UNCOUNTED = `
  WITH marker AS (SELECT * FROM last_counted_booking FOR UPDATE),
  uncounted AS (
    SELECT r.* FROM marker, LATERAL (
      SELECT created_at, serial, quote_id FROM rides
      WHERE (created_at, serial) > (marker.created_at, marker.serial)
      ORDER BY created_at, serial LIMIT $most
    ) r
  ), moved AS (
    UPDATE last_counted_booking SET created_at = newest.created_at, serial = newest.serial
    FROM (SELECT * FROM uncounted ORDER BY created_at DESC, serial DESC LIMIT 1) newest
  )
  SELECT created_at AS "createdAt", (SELECT pickup FROM quotes WHERE id = quote_id) FROM uncounted`;

const ADD_TO_COUNTS = `
  INSERT INTO booking_counts (hour_of_week, zone, bookings)
  SELECT hour, zone, count(*) FROM json_to_recordset($tallies) AS t (hour smallint, zone text)
  GROUP BY hour, zone
  ON CONFLICT (hour_of_week, zone)
  DO UPDATE SET bookings = booking_counts.bookings + excluded.bookings`;

const COUNTS = `
  SELECT zone, sum(bookings)::int AS bookings FROM booking_counts
  WHERE hour_of_week = ANY ($hours) GROUP BY zone`;

// A rider who books again just after getting no ride still wants only one.
export const RETRY_WITHIN = `interval '10 minutes'`;

const WANTED_TRIPS = `
  SELECT r.created_at AS "createdAt", q.pickup, q.dropoff
  FROM (
    SELECT *, lag(status) OVER by_rider <> 'completed'
              AND created_at < lag(status_at) OVER by_rider + ${RETRY_WITHIN} AS is_retry
    FROM rides WHERE created_at >= $from AND created_at < $until
    WINDOW by_rider AS (PARTITION BY rider_id ORDER BY serial)
  ) r JOIN quotes q ON q.id = r.quote_id
  WHERE r.is_retry IS NOT TRUE AND q.pickup IS NOT NULL
  ORDER BY r.created_at`;

export const demandQueries = (sql) => ({
  takeUncounted: (most, transaction) => sql(TAKE_UNCOUNTED, { most }, transaction),

  addToCounts: (tallies, transaction) =>
    sql(ADD_TO_COUNTS, { tallies: JSON.stringify(tallies) }, transaction),

  /** A map from each zone to its bookings in those hours of the week. */
  readCounts: async (hours) =>
    new Map((await sql(COUNTS, { hours })).map(({ zone, bookings }) => [zone, bookings])),

  readWantedTrips: (from, until) => sql(WANTED_TRIPS, { from, until }),
});
