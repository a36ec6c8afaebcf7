import { HOUR, LONGEST_SHIFT_HOURS } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { lockRecord } from '../../models/locks.js';
import { reportPeriod } from '../../utils/dayRange.js';
import { Refusal } from '../../utils/refusal.js';
import { timesheetRowView } from '../../views/shift.view.js';
import { changesBetween } from '../company/opsLog.service.js';

const refuse = (field, problem, limit) => new Refusal('invalid_input', { field, problem, limit });
const shown = (page) => ({ ...page, rows: page.rows.map(timesheetRowView) });

/** Recorded shifts: reading them, and correcting their times. */
export function createTimesheetService({ db, bus, clock, documents, opsLog }) {
  /** With no date: today's, and any that still runs from last night. */
  async function list({ from, to, ...filters }) {
    const now = clock.now();
    const { days, span } = reportPeriod({ from, to }, now);
    const page = await db.Shift.readPage({ ...filters, ...span, withRunning: !from && !to, now });
    return { ...days, ...shown(page) };
  }

  async function workbook(user, { driverId, ...range }, language) {
    const { days, span } = reportPeriod(range, clock.now());
    const load = async () => ({
      shifts: await db.Shift.readAllAsJson({ driverId, ...span, now: clock.now() }),
      language,
    });
    return {
      ...days,
      file: await documents.render({ asker: user.id, kind: 'shiftsWorkbook', load }),
    };
  }

  const listOwn = async (driverId, cursor) =>
    shown(await db.Shift.readPageOfDriver({ driverId, cursor, now: clock.now() }));

  const read = async (id) => timesheetRowView(await db.Shift.read(id, clock.now()));

  /** The driver's lock covers all their shifts, so one cannot end or be erased meanwhile. */
  async function lockShift(id, transaction) {
    const shift = await db.Shift.findByPk(id, { transaction });
    const driver = await lockRecord(db.Driver, shift?.driverId, transaction);
    if (!(await shift.reload({ transaction })).driverId) throw new Refusal('not_found');
    return { shift, driver };
  }

  async function checkTimes(shift, transaction) {
    const { driverId, serial, startedAt, endedAt } = shift;
    const now = clock.now();
    if (startedAt > now) throw refuse('startedAt', 'in_future');
    if (endedAt > now) throw refuse('endedAt', 'in_future');
    const end = endedAt ?? now;
    const edited = shift.changed('endedAt') ? 'endedAt' : 'startedAt';
    if (end < startedAt) throw refuse(edited, 'before_start');
    if (end - startedAt > LONGEST_SHIFT_HOURS * HOUR) {
      throw refuse(edited, 'shift_too_long', LONGEST_SHIFT_HOURS);
    }

    const hasShift = (where) => db.Shift.count({ where: { driverId, ...where }, transaction });
    if (await hasShift({ serial: { [Op.lt]: serial }, endedAt: { [Op.gt]: startedAt } })) {
      throw refuse('startedAt', 'shifts_overlap');
    }
    if (await hasShift({ serial: { [Op.gt]: serial }, startedAt: { [Op.lt]: end } })) {
      throw refuse('endedAt', 'shifts_overlap');
    }
  }

  const correct = (actor, { id, breakMinutes, ...times }) =>
    db.transaction(async (transaction) => {
      const { shift, driver } = await lockShift(id, transaction);
      const measure = () => db.Shift.read(id, clock.now(), transaction);
      const before = await measure();
      const changes = changesBetween(
        { ...before, breakMinutes: Math.round(before.breakSeconds / 60) },
        { ...times, breakMinutes },
      );
      if (!changes) return;
      const tooEarly = !shift.endedAt && ['endedAt', 'breakMinutes'].find((name) => changes[name]);
      if (tooEarly) throw refuse(tooEarly, 'shift_not_ended');

      shift.set({ ...times, corrected: true });
      if (changes.breakMinutes) shift.correctedBreakMinutes = breakMinutes;
      await checkTimes(shift, transaction);
      await shift.save({ transaction });
      if ((await measure()).workedSeconds < 0) throw refuse('breakMinutes', 'longer_than_shift');

      const details = {
        label: driver.fullName,
        changes: { shift: { to: before.startedAt }, ...changes },
      };
      const driverId = driver.userId;
      await opsLog.record(actor, 'driver.shift_corrected', { id: driverId, details }, transaction);
      await bus.publish('shift', { driverId }, transaction);
    });

  return { list, listOwn, workbook, read, correct };
}
