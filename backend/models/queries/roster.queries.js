import { absencesOf } from './attendance.js';
import { CONDITION_COLUMNS, withHandover } from './carCondition.queries.js';
import { IS_SILENT } from './position.queries.js';
import { selectPage } from './selectPage.js';
import { matchesSearch } from './wordSearch.js';

const DRIVERS = {
  columns: `
    d.user_id AS "userId", d.full_name AS "fullName", u.phone, d.work_phone AS "workPhone",
    d.photo_url AS "photoUrl", d.vetted_on AS "vettedOn", d.trained_on AS "trainedOn", d.hours,
    d.on_shift AS "onShift", d.pause, ${IS_SILENT} IS TRUE AS "isSilent",
    u.deactivated_at AS "deactivatedAt", d.vehicle_id AS "vehicleId", ${absencesOf('d')} AS absences,
    CASE WHEN v.id IS NOT NULL THEN
      json_build_object('id', v.id, 'model', v.model, 'plate', v.plate, 'colour', v.colour)
    END AS vehicle, ${CONDITION_COLUMNS},
    (SELECT status FROM rides WHERE is_open AND driver_id = d.user_id) AS "rideStatus"`,
  from: `
    drivers d
    JOIN users u ON u.id = d.user_id AND u.role = 'driver' AND u.deletion_requested_at IS NULL
    LEFT JOIN vehicles v ON v.id = d.vehicle_id`,
  order: { 'lower(d.full_name)': 'text', 'd.user_id': 'uuid' },
};

const DRIVER_STATUSES = {
  active: 'u.deactivated_at IS NULL',
  on_shift: 'd.on_shift',
  unchecked: 'u.deactivated_at IS NULL AND (d.vetted_on IS NULL OR d.trained_on IS NULL)',
  deactivated: 'u.deactivated_at IS NOT NULL',
};

const ONE_DRIVER = `SELECT ${DRIVERS.columns} FROM ${DRIVERS.from} WHERE d.user_id = $id`;

const CHOICES = `
  SELECT user_id AS value, full_name AS label FROM drivers
  WHERE full_name IS NOT NULL ORDER BY label`;

/** A condition on `users u`: the driver has a ride to finish, or a card payment to account for. */
export const HAS_UNFINISHED_RIDE = `(
  EXISTS (SELECT FROM rides WHERE driver_id = u.id AND is_open)
  OR EXISTS (SELECT FROM rides WHERE driver_id = u.id AND charge_question = 'open')
)`;

const UNFINISHED = `SELECT FROM users u WHERE u.id = $id AND ${HAS_UNFINISHED_RIDE}`;

const DUE_TO_LEAVE = `
  SELECT u.id FROM users u JOIN drivers d ON d.user_id = u.id
  WHERE d.paused_by_ops AND u.deactivated_at IS NOT NULL
    AND (d.on_shift OR EXISTS (SELECT FROM sessions WHERE user_id = u.id))
    AND (NOT ${HAS_UNFINISHED_RIDE} OR NOT EXISTS (
      SELECT FROM rides WHERE driver_id = u.id AND (is_open OR status_at > $endedBefore)
    ))`;

const SET_ABSENT = `
  UPDATE drivers
  SET absent_days = CASE WHEN $isAbsent THEN absent_days + days ELSE absent_days - days END
  FROM datemultirange(daterange($from, $to, '[]')) days
  WHERE user_id = $id
    AND CASE WHEN $isAbsent THEN NOT absent_days @> days ELSE absent_days && days END
  RETURNING user_id`;

/** Drivers as the admin lists them. */
export const rosterQueries = (sql) => ({
  hasUnfinishedRide: async (id, transaction) =>
    (await sql(UNFINISHED, { id }, transaction)).length > 0,

  /** Drivers who were deactivated during a ride that is now finished, or ended long enough ago. */
  readDueToLeave: (endedBefore) => sql(DUE_TO_LEAVE, { endedBefore }),

  readChoices: () => sql(CHOICES),
  readRosterEntry: async (id, now) =>
    (await sql(ONE_DRIVER, { id, now })).map((row) => withHandover(row, now))[0],

  /** Marks a driver absent, or no longer so, on a range of days. Tells whether that changed any. */
  setAbsent: async (change, transaction) => (await sql(SET_ABSENT, change, transaction)).length > 0,

  async readRosterPage(filters, now) {
    const search = filters.q && matchesSearch('d.full_name', 'u.phone', 'v.plate', 'd.work_phone');
    const where = [DRIVER_STATUSES[filters.status], search];
    const page = await selectPage(sql, { ...DRIVERS, where }, { ...filters, now });
    return { ...page, rows: page.rows.map((row) => withHandover(row, now)) };
  },
});
