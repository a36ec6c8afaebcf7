import { BATTERY_RESERVE_PERCENT, HOUR, MINUTE, RANGE_KM } from '@tyari/common/limits.js';
import { handoverTime } from '@tyari/common/shiftHours.js';
import { prepared } from '../../config/prepared.js';
import { absencesOf, ofLatestShift } from './attendance.js';
import { isActive } from './fragments.js';

/** How long a car can stand before its battery level says nothing. */
export const BATTERY_STALE_AFTER_MS = { parked: 2 * HOUR, charging: 10 * MINUTE };

// These pieces read `vehicles v`, `drivers d` and `$now`.

/** "Busy" is never stored: a driver is busy exactly when an open ride names them. */
export const HAS_RIDE = `EXISTS (
  SELECT FROM rides r WHERE r.is_open AND r.driver_id IS NOT NULL AND r.driver_id = d.user_id
)`;

const METRES_PER_PERCENT = `(coalesce(v.range_km, ${RANGE_KM.assumed}) * 10)`;
const LEVEL = `(v.battery_reading - least(
  v.battery_reading, (v.odometer_metres - v.battery_odometer_metres) / ${METRES_PER_PERCENT}
))`;

export const BATTERY_PERCENT = `round(${LEVEL})::int`;

export const BATTERY_COLUMNS = `
  ${BATTERY_PERCENT} AS "batteryPercent", v.battery_at AS "batteryAt",
  (v.battery_stale_at <= $now) IS TRUE AS "batteryStale"`;

/** What `canDoRide` reads, once the row has been through `withHandover`. */
export const ELIGIBILITY_COLUMNS = `
  CASE WHEN v.battery_stale_at > $now THEN
    round(greatest(0, ${LEVEL} - ${BATTERY_RESERVE_PERCENT}) * ${METRES_PER_PERCENT})::int
  END AS "spareMetres",
  CASE WHEN d.on_shift AND d.hours IS NOT NULL THEN (
    SELECT json_build_object(
      'hours', d.hours, 'startedAt', ${ofLatestShift('d', 'started_at')},
      'colleagues', json_agg(json_build_object(
        'hours', c.hours, 'absences', ${absencesOf('c')}, 'endedAt', ${ofLatestShift('c', 'ended_at')}
      ))
    )
    FROM drivers c JOIN users cu ON cu.id = c.user_id
    WHERE c.vehicle_id = d.vehicle_id AND NOT c.on_shift AND c.hours IS NOT NULL
      AND ${isActive('cu')}
    HAVING count(*) > 0
  ) END AS roster`;

/** Changes the row itself, since every plan and quote reads all the cars. */
export function withHandover(car, now) {
  car.handoverAt = car.roster && handoverTime(car.roster, now);
  car.roster = undefined;
  return car;
}

/** All that can keep rides from a car whose driver is ready for them. */
export const CONDITION_COLUMNS = `
  ${BATTERY_COLUMNS}, ${ELIGIBILITY_COLUMNS}, v.out_of_service AS "outOfService",
  d.off_road AS "offRoad", d.doubted_since AS "doubtedSince", d.paused_by_ops AS "pausedByOps"`;

const CONDITION = prepared(`
  SELECT ${CONDITION_COLUMNS} FROM drivers d LEFT JOIN vehicles v ON v.id = d.vehicle_id
  WHERE d.user_id = $driverId`);

const WAITING_CARS = `
  SELECT d.user_id AS "driverId", d.last_warning AS "lastWarning", ${CONDITION_COLUMNS}
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id
  WHERE d.on_shift AND d.pause IS NULL AND NOT ${HAS_RIDE}`;

export const carConditionQueries = (sql) => ({
  /** The cars whose drivers are waiting for a ride, whether or not they can get one. */
  readWaitingCars: async (now) =>
    (await sql(WAITING_CARS, { now })).map((car) => withHandover(car, now)),

  readCarCondition: async (driverId, now) =>
    withHandover((await sql(CONDITION, { driverId, now }))[0], now),
});
