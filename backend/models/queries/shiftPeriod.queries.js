import { HAS_RIDE } from './carCondition.queries.js';

// A pause that is set during a ride begins when the ride is over.
const ACTIVITY = `CASE
  WHEN ${HAS_RIDE} THEN 'work'
  WHEN d.pause IN ('break', 'charging') THEN d.pause
  WHEN d.pause IS NOT NULL OR d.paused_by_ops OR v.out_of_service THEN 'idle'
  ELSE 'work'
END`;

// Not a join: the planner expects one running period, and would compare every driver with them all.
const NEEDING_A_NEW_PERIOD = `
  SELECT d.user_id AS "driverId" FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id
  WHERE d.on_shift AND (
    SELECT p.vehicle_id = d.vehicle_id AND p.activity = ${ACTIVITY}
    FROM shift_periods p WHERE p.shift_id = d.shift_id AND p.ended_at IS NULL
  ) IS NOT TRUE`;

const NEEDS_A_NEW_PERIOD = `${NEEDING_A_NEW_PERIOD} AND d.user_id = $driverId`;

const END_PERIOD = `
  UPDATE shift_periods SET ended_at = greatest($now, started_at), end_odometer_metres = v.odometer_metres
  FROM vehicles v WHERE v.id = vehicle_id AND shift_id = $shiftId AND ended_at IS NULL`;

const BEGIN_PERIOD = `
  INSERT INTO shift_periods (shift_id, vehicle_id, activity, started_at, start_odometer_metres)
  SELECT d.shift_id, v.id, ${ACTIVITY}, $now, v.odometer_metres
  FROM drivers d JOIN vehicles v ON v.id = d.vehicle_id WHERE d.user_id = $driverId`;

export const shiftPeriodQueries = (sql) => ({
  /** The drivers whose car or activity is no longer that of their running period. */
  readNeedingNewPeriod: () => sql(NEEDING_A_NEW_PERIOD),
  needsNewPeriod: async (driverId, transaction) =>
    (await sql(NEEDS_A_NEW_PERIOD, { driverId }, transaction)).length > 0,
  endPeriod: (shiftId, now, transaction) => sql(END_PERIOD, { shiftId, now }, transaction),
  beginPeriod: (driverId, now, transaction) => sql(BEGIN_PERIOD, { driverId, now }, transaction),
});
