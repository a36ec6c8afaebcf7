import { PAGE_SIZE } from '@tyari/common/limits.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { afterCursor, allOf, selectPage } from './selectPage.js';

// The first is enough for a page of any working driver's rides, in a fleet of a hundred. Reading the
// second takes as long as asking the index would, with a million rides.
const NEWEST_RIDES_TRIED = { first: 3000, second: 20_000 };

const IDS_NEWEST_FIRST = {
  columns: 'id',
  order: { created_at: 'timestamptz', serial: 'bigint' },
  newestFirst: true,
};

const LISTED_RIDES = `
  SELECT r.id, r.status, r.fare, q.distance_km AS "distanceKm", r.created_at AS "createdAt",
         q.pickup ->> 'label' AS "pickupLabel", q.dropoff ->> 'label' AS "dropoffLabel",
    q.pickup ->> 'detail' AS "pickupDetail", q.dropoff ->> 'detail' AS "dropoffDetail",
         u.first_name AS "riderName", u.phone AS "riderPhone",
         d.full_name AS "driverName", r.vehicle ->> 'plate' AS plate
  FROM rides r
  JOIN quotes q ON q.id = r.quote_id
  JOIN users u ON u.id = r.rider_id
  LEFT JOIN drivers d ON d.user_id = r.driver_id
  WHERE r.id = ANY ($ids)
  ORDER BY r.created_at DESC, r.serial DESC`;

// A search is a list of terms, and a ride must match each. A term lists the values that will do for
// each column of the ride_search table: ids, or LIKE patterns.
const TERM_COLUMNS = {
  id: '=',
  rider_id: '=',
  driver_id: '=',
  vehicle_id: '=',
  words: 'LIKE',
  rider_phone: 'LIKE',
};

const TERM_OF_KEYS = `
  WITH holder AS (SELECT id FROM users WHERE phone = $phone AND deletion_requested_at IS NULL),
       driver AS (SELECT user_id FROM drivers WHERE user_id IN (TABLE holder) OR work_phone = $phone)
  SELECT ARRAY(SELECT id FROM rides WHERE id = $rideId
               UNION SELECT ride_id FROM receipts WHERE number = $receiptNumber
               UNION SELECT ride_id FROM replaced_cars WHERE driver_id IN (TABLE driver)) AS id,
         ARRAY(SELECT id FROM holder WHERE $byRiderPhone) AS rider_id,
         ARRAY(TABLE driver) AS driver_id`;

const TERMS_OF_WORDS = `
  SELECT ARRAY[pattern] AS words,
         ARRAY(SELECT pattern WHERE $byRiderPhone AND key ~ '^[0-9]') AS rider_phone,
         fleet.driver_id, fleet.vehicle_id,
         ARRAY(SELECT ride_id FROM replaced_cars c
               WHERE c.driver_id = ANY (fleet.driver_id) OR c.vehicle_id = ANY (fleet.vehicle_id)
                  OR c.plate_key LIKE pattern OR c.approval_ref LIKE pattern) AS id
  FROM unnest($words::text[]) word, search_key(word) key, concat('%', key, '%') pattern,
  LATERAL (
    SELECT ARRAY(SELECT d.user_id FROM drivers d JOIN users u ON u.id = d.user_id AND u.role = 'driver'
                 WHERE concat(search_key(d.full_name), u.phone, d.work_phone) LIKE pattern) AS driver_id,
           ARRAY(SELECT id FROM vehicles WHERE lower(plate_key) LIKE pattern) AS vehicle_id
    OFFSET 0
  ) fleet`;

const TAKEN_FROM_DRIVER = 'ARRAY(SELECT ride_id FROM replaced_cars WHERE driver_id = $driverId)';
const WAS_DRIVERS = `(driver_id = $driverId OR id = ANY (${TAKEN_FROM_DRIVER}))`;

// The same rides as `WAS_DRIVERS`, in a form that is read in the order of the driver's index.
const RIDES_OF_DRIVER = `(
  SELECT id, created_at, serial, status, is_open, driver_id FROM rides
  UNION ALL
  SELECT id, created_at, serial, status, is_open, $driverId FROM rides
  WHERE id = ANY (${TAKEN_FROM_DRIVER}))`;

/** The condition that the terms stand for, and its values. */
function matching(terms) {
  const values = {};
  const conditions = terms.map((term, index) => {
    const options = Object.entries(TERM_COLUMNS)
      .filter(([column]) => term[column]?.length > 0)
      .map(([column, operator]) => {
        values[`${column}${index}`] = term[column];
        return `${column} ${operator} ANY ($${column}${index})`;
      });
    return `(${options.join(' OR ')})`;
  });
  return { condition: allOf(conditions), values };
}

const filtering = ({ status, riderId, driverId, since, until }, isDrivers = WAS_DRIVERS) =>
  allOf([
    status && (status === 'open' ? 'is_open' : 'status = $status'),
    riderId && 'rider_id = $riderId',
    driverId && isDrivers,
    // The planner cannot know this, and would look through all of a driver's rides.
    status === 'no_driver' && driverId && 'false',
    since && 'created_at >= $since',
    until && 'created_at < $until',
  ]);

const wantsOnlyOpen = ({ status }) => status === 'open' || isOpen(status);

// OFFSET fences a subquery off from the planner, which would otherwise walk back through every
// ride in time order, hoping for early matches.
const allWhere = (table, condition) => `(SELECT * FROM ${table} WHERE ${condition} OFFSET 0)`;

const OPEN_RIDES = allWhere('ride_search_source', 'is_open');

const newestWhere = (table, condition, count) =>
  `(SELECT * FROM ${table} r WHERE ${condition} ORDER BY created_at DESC, serial DESC LIMIT ${count})`;

export function rideSearchQueries(sql) {
  const pageOfIds = (from, where, values) =>
    selectPage(sql, { ...IDS_NEWEST_FIRST, from: `${from} r`, where }, values);

  const withDetails = async ({ rows, nextCursor }) => ({
    rows: await sql(LISTED_RIDES, { ids: rows.map(({ id }) => id) }),
    nextCursor,
  });

  return {
    /** One term for whatever has exactly this number or id, or none if nothing has. */
    async readTermsOfKeys(keys) {
      const terms = await sql(TERM_OF_KEYS, keys);
      return terms.filter((term) => Object.values(term).flat().length > 0);
    },

    readTermsOfWords: (values) => sql(TERMS_OF_WORDS, values),

    async readOpsPage(filters) {
      const rides = filters.driverId ? RIDES_OF_DRIVER : 'rides';
      const few = wantsOnlyOpen(filters) ? 'is_open' : filters.riderId && 'rider_id = $riderId';
      const from = few ? allWhere(`${rides} r`, few) : rides;
      const where = [filtering(filters, 'driver_id = $driverId')];
      return withDetails(await pageOfIds(from, where, filters));
    },

    /**
     * A common word fills the page from the newest rides, and more are tried if the first few promise
     * that. Any other word is rare enough for all of its matches to be fetched by index and sorted.
     */
    async search(terms, filters) {
      const { condition, values } = matching(terms);
      const where = [filtering(filters), condition];
      const closed = allOf([
        wantsOnlyOpen(filters) ? 'false' : filtering(filters),
        filters.cursor && afterCursor(IDS_NEWEST_FIRST),
      ]);
      const pageAmong = (closedRides) =>
        pageOfIds(`(${OPEN_RIDES} UNION ALL ${closedRides})`, where, { ...filters, ...values });
      const pageAmongNewest = (count) =>
        pageAmong(newestWhere(newestWhere('ride_search', closed, count), condition, PAGE_SIZE + 1));

      const { first, second } = NEWEST_RIDES_TRIED;
      let page = await pageAmongNewest(first);
      const isPromising = page.rows.length * (second / first) > PAGE_SIZE;
      if (!page.nextCursor && isPromising) page = await pageAmongNewest(second);
      if (!page.nextCursor)
        page = await pageAmong(allWhere('ride_search', allOf([closed, condition])));
      return withDetails(page);
    },
  };
}
