import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { prepared } from '../../config/prepared.js';
import { ELIGIBILITY_COLUMNS, HAS_RIDE, withHandover } from './carCondition.queries.js';
import { msAgo } from './fragments.js';

/** A condition on `drivers d`: by `$now`, the car has gone too long without reporting. */
export const IS_SILENT = `(d.last_seen_at < ${msAgo(DRIVER_SILENT_AFTER_MS)})`;

/** A condition on `drivers d` and `vehicles v`: the car may be given a ride once it has none. */
export const IS_AVAILABLE = `(
  d.on_shift AND d.pause IS NULL AND NOT ${IS_SILENT} AND d.doubted_since IS NULL
  AND NOT d.paused_by_ops AND NOT v.out_of_service
)`;

const FREE_CARS = `
  SELECT d.user_id AS "driverId", d.last_lat AS lat, d.last_lng AS lng, d.off_road AS "offRoad",
         v.model, v.plate, v.colour, ${ELIGIBILITY_COLUMNS}
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id
  WHERE ${IS_AVAILABLE} AND NOT ${HAS_RIDE}`;

const ONE_FREE_CAR = prepared(`${FREE_CARS} AND d.user_id = $driverId`);

/** Which cars are free, and where they are. */
export const positionQueries = (sql) => ({
  readFree: async (now) => (await sql(FREE_CARS, { now })).map((car) => withHandover(car, now)),

  /** The driver's car, or nothing if it is not free. */
  async readIfFree(driverId, now, transaction) {
    const [car] = await sql(ONE_FREE_CAR, { driverId, now }, transaction);
    return car && withHandover(car, now);
  },
});
