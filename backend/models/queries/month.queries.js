import { local } from './fragments.js';
import { MONEY_ENTRIES, MONEY_SUMS } from './ledger.queries.js';
import { DRIVEN_KM, MEASURED_SHIFTS, PERIODS, STARTED_IN_SPAN } from './timesheet.queries.js';

// The row with a null day is the whole month.
const TAKINGS_BY_DAY = `
  SELECT (${local('e.at')})::date AS day, ${MONEY_SUMS} FROM ${MONEY_ENTRIES} GROUP BY ROLLUP (1)`;

// All erased drivers share the row with a null id, as their shifts do.
const TAKINGS_BY_DRIVER = `
  SELECT d.user_id AS id, d.full_name AS "fullName", ${MONEY_SUMS}
  FROM ${MONEY_ENTRIES} LEFT JOIN drivers d ON d.user_id = e.driver_id AND d.full_name IS NOT NULL
  GROUP BY 1`;

const HOURS_BY_DRIVER = `
  SELECT d.user_id AS id, d.full_name AS "fullName", count(*)::int AS shifts,
         sum(worked_seconds)::int AS "workedSeconds", sum(break_seconds)::int AS "breakSeconds",
         sum(charging_seconds)::int AS "chargingSeconds", sum(driven_km) AS "drivenKm"
  FROM (SELECT * FROM ${MEASURED_SHIFTS} WHERE ${STARTED_IN_SPAN}) s
  LEFT JOIN drivers d ON d.user_id = s.driver_id GROUP BY 1`;

const TAKINGS_BY_CAR = `
  SELECT v.id, v.plate, v.model, ${MONEY_SUMS}
  FROM ${MONEY_ENTRIES} JOIN vehicles v ON v.id = e.vehicle_id GROUP BY 1`;

const DISTANCE_BY_CAR = `
  SELECT v.id, v.plate, v.model, driven_km AS "drivenKm"
  FROM vehicles v JOIN (
    SELECT p.vehicle_id AS id, ${DRIVEN_KM} AS driven_km
    FROM shifts s, ${PERIODS} WHERE ${STARTED_IN_SPAN} GROUP BY 1
  ) driven USING (id)`;

export const monthQueries = (sql) => ({
  readTakingsByDay: (span) => sql(TAKINGS_BY_DAY, span),
  readTakingsByDriver: (span) => sql(TAKINGS_BY_DRIVER, span),
  readHoursByDriver: (span, now) => sql(HOURS_BY_DRIVER, { ...span, now }),
  readTakingsByCar: (span) => sql(TAKINGS_BY_CAR, span),
  readDistanceByCar: (span) => sql(DISTANCE_BY_CAR, span),
});
