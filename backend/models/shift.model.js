import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { shiftPeriodQueries } from './queries/shiftPeriod.queries.js';
import { timesheetQueries } from './queries/timesheet.queries.js';

const LAST_CHECK = 'SELECT shifts_checked_at AS at FROM heartbeat';
const NOTE_CHECK = 'UPDATE heartbeat SET shifts_checked_at = $now';

export function defineShift({ sequelize, sql }) {
  const Shift = sequelize.define('Shift', {
    id: uuidKey(),
    serial: DataTypes.BIGINT,
    driverId: DataTypes.UUID,
    openedAt: DataTypes.DATE,
    startedAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    endedBy: DataTypes.TEXT,
    corrected: DataTypes.BOOLEAN,
    correctedBreakMinutes: DataTypes.INTEGER,
  });

  return Object.assign(Shift, shiftPeriodQueries(sql), timesheetQueries(sql), {
    findLatest: (driverId, transaction) =>
      Shift.findOne({ where: { driverId }, order: [['serial', 'DESC']], transaction }),
    readLastCheck: async () => (await sql(LAST_CHECK))[0].at,
    noteCheck: (now) => sql(NOTE_CHECK, { now }),
  });
}
