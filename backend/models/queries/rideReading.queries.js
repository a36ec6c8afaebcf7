import { PAGE_SIZE } from '@tyari/common/limits.js';
import { prepared } from '../../config/prepared.js';

const PAST_EVERY_SERIAL = '9223372036854775807';
const MOST_RIDES_IN_A_DAY = 200;
const RIDES_SEARCHED_FOR_RECENTS = 50;

const asDate = (column) => column;
// A list only passes its times on. Parsing each to print it again took a sixth of History's time.
const asText = (column) => `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const summaryColumns = (time) => `
  r.id, r.serial, r.quote_id AS "quoteId", r.rider_id AS "riderId", r.driver_id AS "driverId",
  r.status, r.version, r.fare, r.vehicle, ${time('r.pickup_at')} AS "pickupAt",
  ${time('r.created_at')} AS "createdAt", ${time('r.assigned_at')} AS "assignedAt",
  ${time('r.arrived_at')} AS "arrivedAt", ${time('r.started_at')} AS "startedAt",
  ${time('r.ended_at')} AS "endedAt", ${time('r.first_started_at')} AS "firstStartedAt",
  r.cancelled_by AS "cancelledBy", r.cancel_code AS "cancelCode", r.cancel_note AS "cancelNote",
  q.currency, q.distance_km AS "distanceKm", q.pickup, q.dropoff,
  d.full_name AS "driverName", d.photo_url AS "photoUrl",
  p.state AS "paymentState", p.method AS "paymentMethod", p.approval_ref AS "approvalRef",
  ${time('p.confirmed_at')} AS "paidAt",
  CASE WHEN p.is_corrected OR EXISTS (
    SELECT FROM replaced_cars WHERE ride_id = r.id AND charge_reported_at IS NOT NULL
  ) THEN money_of_ride(r.id) END AS corrected,
  c.number AS "receiptNumber", c.lines AS "receiptLines",
  ${time('c.issued_at')} AS "receiptIssuedAt", g.stars, g.feedback`;

const SUMMARY_JOINS = `
  JOIN quotes q ON q.id = r.quote_id
  LEFT JOIN drivers d ON d.user_id = r.driver_id
  LEFT JOIN payments p ON p.ride_id = r.id
  LEFT JOIN receipts c ON c.ride_id = r.id AND c.attempt = p.attempt
  LEFT JOIN ratings g ON g.ride_id = r.id`;

// Those with the present driver, for as long as the two are trying to meet.
const MESSAGES = `ARRAY(
  SELECT json_build_object('from', e.actor_role, 'code', e.reason_code, 'at', e.recorded_at)
  FROM ride_events e
  WHERE r.status IN ('en_route', 'arrived')
    AND e.ride_id = r.id AND e.driver_id = r.driver_id AND e.step = 'message'
  ORDER BY e.version)`;

const wholeRides = (condition) =>
  prepared(`
  SELECT ${summaryColumns(asDate)},
         r.pickup_note AS "pickupNote", r.status_at AS "statusAt", r.deadline_at AS "deadlineAt",
         r.card_declined_at AS "cardDeclinedAt", r.charge_question AS "chargeQuestion",
         r.lost_driver_id IS NOT NULL OR EXISTS (SELECT FROM replaced_cars WHERE ride_id = r.id)
           AS reassigned,
         r.rescue_pickup AS "rescuePickup", r.rescue_geometry AS "rescueGeometry",
         r.rebooked_ride_id AS "rebookedRideId",
         r.awaited_driver_id AS "awaitedDriverId",
         r.eta_seconds AS "etaSeconds", q.route_geometry AS "routeGeometry",
         nullif(r.approach_geometry, '') AS "approachGeometry",
         ${MESSAGES} AS messages,
         u.first_name AS "riderName", u.phone AS "riderPhone", u.is_guest AS "isForGuest",
         d.work_phone AS "workPhone", d.last_lat AS "lastLat", d.last_lng AS "lastLng",
         d.last_heading AS "lastHeading", d.last_seen_at AS "lastSeenAt", d.off_road AS "offRoad",
         r.is_open AND EXISTS (SELECT FROM trip_shares s WHERE s.ride_id = r.id) AS shared
  FROM rides r ${SUMMARY_JOINS} JOIN users u ON u.id = r.rider_id
  WHERE ${condition}`);

const newest = (condition, count) =>
  `(SELECT * FROM rides WHERE ${condition} ORDER BY serial DESC LIMIT ${count}) r`;

const BY_ID = wholeRides('r.id = $id');

const BY_SHARE_LINK = wholeRides(
  'r.is_open AND r.id = (SELECT ride_id FROM trip_shares WHERE token_hash = $tokenHash)',
);

const openRideOf = (role) => wholeRides(`r.${role}_id = $id AND r.is_open`);

// The row after the page tells whether another page follows.
const historyOf = (role) =>
  prepared(`
  SELECT ${summaryColumns(asText)}
  FROM ${newest(`${role}_id = $id AND serial < $cursor`, PAGE_SIZE + 1)} ${SUMMARY_JOINS}
  ORDER BY r.serial DESC`);

const HISTORY = { rider: historyOf('rider'), driver: historyOf('driver') };

const DRIVEN_SINCE = `
  SELECT ${summaryColumns(asText)}
  FROM ${newest('driver_id = $driverId', MOST_RIDES_IN_A_DAY)} ${SUMMARY_JOINS}
  WHERE coalesce(p.confirmed_at, r.status_at) >= $since
  ORDER BY r.serial DESC`;

const DESTINATIONS = `
  SELECT (array_agg(q.dropoff ORDER BY r.serial DESC))[1] AS place
  FROM ${newest('rider_id = $riderId', RIDES_SEARCHED_FOR_RECENTS)}
  JOIN quotes q ON q.id = r.quote_id
  GROUP BY q.dropoff ->> 'label',
           round((q.dropoff ->> 'lat')::numeric, 3), round((q.dropoff ->> 'lng')::numeric, 3)
  ORDER BY max(r.serial) DESC LIMIT $count`;

/** Rides with everything joined on. views/ride.view.js decides who sees which part of a row. */
export const rideReadingQueries = (sql) => ({
  read: async (id) => (await sql(BY_ID, { id }))[0],
  readShared: async (tokenHash) => (await sql(BY_SHARE_LINK, { tokenHash }))[0],
  readOpenOf: async ({ id, role }) => (await sql(openRideOf(role), { id }))[0],
  readDrivenSince: (driverId, since) => sql(DRIVEN_SINCE, { driverId, since }),

  async readPageOf({ id, role }, cursor = PAST_EVERY_SERIAL) {
    const found = await sql(HISTORY[role], { id, cursor });
    const rows = found.slice(0, PAGE_SIZE);
    return { rows, nextCursor: found.length > PAGE_SIZE ? rows.at(-1).serial : null };
  },

  readDestinations: async (riderId, count) =>
    (await sql(DESTINATIONS, { riderId, count })).map((row) => row.place),
});
