import { asJsonText, inSpan } from './fragments.js';
import { driverTotals } from './ledger.queries.js';
import { allOf, selectPage } from './selectPage.js';

const END = 'coalesce(s.ended_at, greatest($now, s.started_at))';

// A correction can leave part of a period outside its shift.
const PERIOD_SECONDS = `
  greatest(0, date_part('epoch', least(p.ended_at, ${END}) - greatest(p.started_at, s.started_at)))`;

const secondsOf = (activity) =>
  `coalesce(sum(${PERIOD_SECONDS}) FILTER (WHERE p.activity = '${activity}'), 0)::int`;

/** The periods `p` of shifts `s`. Without the OFFSET, the planner would read every period ever. */
export const PERIODS = 'LATERAL (SELECT * FROM shift_periods WHERE shift_id = s.id OFFSET 0) p';

const ODOMETER_NOW = '(SELECT odometer_metres FROM vehicles WHERE id = p.vehicle_id)';

/** Sums the periods `p`. */
export const DRIVEN_KM = `round(coalesce(
  sum(coalesce(p.end_odometer_metres, ${ODOMETER_NOW}) - p.start_odometer_metres), 0
)::numeric / 1000, 2)`;

/** Shifts `s`, each with what its periods add up to by `$now`. */
export const MEASURED_SHIFTS = `shifts s, LATERAL (
  SELECT coalesce(s.corrected_break_minutes * 60, ${secondsOf('break')}) AS break_seconds,
         ${secondsOf('charging')} AS charging_seconds, ${DRIVEN_KM} AS driven_km
  FROM shift_periods p WHERE p.shift_id = s.id
) periods, LATERAL (
  SELECT date_part('epoch', ${END} - s.started_at)::int - break_seconds AS worked_seconds
) worked`;

const CARS = `(
  SELECT coalesce(json_agg(json_build_object('id', id, 'plate', plate) ORDER BY place), '[]')
  FROM (
    SELECT vehicle_id AS id, min(serial) AS place FROM shift_periods WHERE shift_id = s.id GROUP BY 1
  ) driven JOIN vehicles USING (id)
)`;

const PAUSES = `(
  SELECT coalesce(json_agg(
    json_build_object('kind', activity, 'startedAt', started_at, 'endedAt', ended_at) ORDER BY serial
  ), '[]')
  FROM shift_periods WHERE shift_id = s.id AND activity IN ('break', 'charging')
)`;

// What reaches the server after a shift has ended still belongs to it.
const NEXT_OPENED_AT = `coalesce((
  SELECT opened_at FROM shifts WHERE driver_id = s.driver_id AND serial > s.serial
  ORDER BY serial LIMIT 1
), 'infinity')`;

const LOST_RIDES = `(
  SELECT coalesce(json_agg(
    json_build_object('at', recorded_at, 'reason', reason_code) ORDER BY recorded_at
  ), '[]')
  FROM ride_events
  WHERE step IN ('release', 'give_up') AND reason_code IN ('declined', 'unanswered', 'silent')
    AND driver_id = s.driver_id AND recorded_at >= s.opened_at AND recorded_at < ${NEXT_OPENED_AT}
)`;

const TAKINGS = driverTotals('s.driver_id', 's.opened_at', NEXT_OPENED_AT);

const SHIFTS = {
  columns: `
    s.id, s.driver_id AS "driverId",
    (SELECT full_name FROM drivers WHERE user_id = s.driver_id) AS "driverName",
    ${CARS} AS vehicles, s.started_at AS "startedAt", s.ended_at AS "endedAt",
    s.ended_by AS "endedBy", s.corrected, worked_seconds AS "workedSeconds",
    break_seconds AS "breakSeconds", charging_seconds AS "chargingSeconds", ${PAUSES} AS pauses,
    driven_km AS "drivenKm", takings.rides, takings."cardTotal", ${LOST_RIDES} AS "lostRides"`,
  from: `${MEASURED_SHIFTS}, LATERAL (${TAKINGS}) takings`,
  newestFirst: true,
};

const BY_TIME = { 's.started_at': 'timestamptz', 's.serial': 'bigint' };

/** A shift belongs to the day on which it starts, so that no two ranges count it. */
export const STARTED_IN_SPAN = inSpan('s.started_at');

// As an array, so that a quiet day does not send the planner through all history for a full page.
const STARTED_OR_RUNNING = `s.id = ANY (ARRAY(
  SELECT id FROM shifts s WHERE ${STARTED_IN_SPAN} OR s.ended_at IS NULL
))`;

// An erased driver's shifts count in totals, but are never listed.
const conditionsOf = ({ driverId, withRunning }) => [
  driverId ? 's.driver_id = $driverId' : 's.driver_id IS NOT NULL',
  withRunning ? STARTED_OR_RUNNING : STARTED_IN_SPAN,
];

const shiftsWhere = (conditions) => `
  SELECT ${SHIFTS.columns} FROM ${SHIFTS.from}
  WHERE ${allOf(conditions)} ORDER BY ${Object.keys(BY_TIME)}`;

/** Shifts with their hours, distance and takings. Every query takes `now`. */
export const timesheetQueries = (sql) => ({
  read: async (id, now, transaction) =>
    (await sql(shiftsWhere(['s.id = $id']), { id, now }, transaction))[0],

  readAllAsJson: async (filters) =>
    (await sql(asJsonText(shiftsWhere(conditionsOf(filters))), filters))[0].json,

  readPage: (filters) =>
    selectPage(sql, { ...SHIFTS, where: conditionsOf(filters), order: BY_TIME }, filters),

  readPageOfDriver(filters) {
    const list = { where: ['s.driver_id = $driverId'], order: { 's.serial': 'bigint' } };
    return selectPage(sql, { ...SHIFTS, ...list }, filters);
  },
});
