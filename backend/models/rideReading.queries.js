import { PAGE_SIZE } from '@tyari/common/limits.js';
import { PAYMENT, RATING, SUMMARY, SUMMARY_JOINS } from './rideSummary.sql.js';

const wholeRides = (condition) => `
  SELECT ${SUMMARY.everyone} AS summary, ${RATING} AS rating, ${PAYMENT} AS payment,
         r.pickup_note, r.status_at, r.deadline_at, r.card_declined_at, r.lost_driver_id,
         r.eta_seconds, q.route_geometry, u.first_name, u.phone,
         d.work_phone, d.last_lat, d.last_lng, d.last_heading, d.last_seen_at, d.off_road,
         r.is_open AND EXISTS (SELECT FROM trip_shares s WHERE s.ride_id = r.id) AS shared
  FROM rides r ${SUMMARY_JOINS} JOIN users u ON u.id = r.rider_id
  WHERE ${condition}`;

const newest = (condition, count) =>
  `(SELECT * FROM rides WHERE ${condition} ORDER BY serial DESC LIMIT ${count}) r`;

const PAST_EVERY_SERIAL = '9223372036854775807';
const MOST_RIDES_IN_A_DAY = 200;
const RIDES_SEARCHED_FOR_RECENTS = 50;

/** Rides with everything joined on, as the rows that views/ride.view.js takes. */
export function rideReadingQueries(prepare) {
  const perRole = (sqlFor) => ({
    rider: prepare(sqlFor('rider')),
    driver: prepare(sqlFor('driver')),
  });

  const selectById = prepare(wholeRides('r.id = $1'));
  const selectShared = prepare(
    wholeRides('r.is_open AND r.id = (SELECT ride_id FROM trip_shares WHERE token_hash = $1)'),
  );
  const selectOpen = perRole((role) => wholeRides(`r.${role}_id = $1 AND r.is_open`));
  const selectPage = perRole(
    (role) => `
      SELECT r.serial, ${SUMMARY[role]}::text AS json
      FROM ${newest(`${role}_id = $1 AND serial < $2`, PAGE_SIZE + 1)} ${SUMMARY_JOINS}
      ORDER BY r.serial DESC`,
  );
  const selectDriven = prepare(`
    SELECT ${SUMMARY.driver} AS summary
    FROM ${newest('driver_id = $1', MOST_RIDES_IN_A_DAY)} ${SUMMARY_JOINS}
    WHERE coalesce(p.confirmed_at, r.status_at) >= $2
    ORDER BY r.serial DESC`);
  const selectDestinations = prepare(`
    SELECT (array_agg(q.dropoff ORDER BY r.serial DESC))[1] AS place
    FROM ${newest('rider_id = $1', RIDES_SEARCHED_FOR_RECENTS)} JOIN quotes q ON q.id = r.quote_id
    GROUP BY q.dropoff ->> 'label',
             round((q.dropoff ->> 'lat')::numeric, 3), round((q.dropoff ->> 'lng')::numeric, 3)
    ORDER BY max(r.serial) DESC LIMIT $2`);

  return {
    read: async (id) => (await selectById([id]))[0],
    readShared: async (tokenHash) => (await selectShared([tokenHash]))[0],
    readOpenOf: async (user) => (await selectOpen[user.role]([user.id]))[0],
    /** One row more than a page, which tells whether another page follows. */
    readPageOf: (user, cursor = PAST_EVERY_SERIAL) => selectPage[user.role]([user.id, cursor]),
    readDrivenSince: async (driverId, since) =>
      (await selectDriven([driverId, since])).map((row) => row.summary),
    readDestinations: async (riderId, count) =>
      (await selectDestinations([riderId, count])).map((row) => row.place),
  };
}
