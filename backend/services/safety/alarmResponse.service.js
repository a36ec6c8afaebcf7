import { formatCoordinates } from '@tyari/common/coordinates.js';
import { HOUR } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { lockRecord } from '../../models/locks.js';

const TEXT_LIFE_MS = HOUR;

/** Who, which car and where, in words that need no translating. */
function detailsOf({ role, plate, position, ...people }) {
  const phone = people[`${role}Phone`];
  const where = position ? [position.label, formatCoordinates(position)] : [];
  return [people[`${role}Name`], phone && formatPhone(phone), plate, ...where]
    .filter(Boolean)
    .join(', ');
}

/** Ops take an alarm and close it. If no one takes it in time, the managers get a text. */
export function createAlarmResponseService({ db, bus, clock, opsLog, notifier }) {
  /** Locks the alarm, and saves, logs and announces whatever changes `decide` gives. */
  const change = (actor, action, { id, details }, decide) =>
    db.transaction(async (transaction) => {
      const alarm = await lockRecord(db.Alarm, id, transaction);
      const changes = decide(alarm);
      if (!changes) return;
      await alarm.update({ ...changes, escalateAt: null }, { transaction });
      await opsLog.record(actor, action, { id, details }, transaction);
      await bus.publish('alarm', {}, transaction);
    });

  const take = (actor, { id }) =>
    change(actor, 'alarm.taken', { id }, ({ takenAt, closedAt }) =>
      takenAt || closedAt ? null : { takenAt: clock.now(), takenById: actor.id },
    );

  const close = (actor, { id, note }) =>
    change(actor, 'alarm.closed', { id, details: { changes: { note: { to: note } } } }, (alarm) => {
      if (!alarm.closedAt) return { closedAt: clock.now(), closedById: actor.id, note };
      // A colleague got there first, or this is a retry. What was typed is kept, once.
      if (alarm.note?.includes(note)) return null;
      return { note: [alarm.note, note].filter(Boolean).join('\n') };
    });

  const escalateUntaken = () =>
    db.transaction(async (transaction) => {
      for (const { id } of await db.Alarm.claimUntaken(clock.now(), transaction)) {
        const alarm = await db.Alarm.read(id, transaction);
        const text = {
          event: `${alarm.role}_alarm`,
          channel: 'sms',
          facts: { details: detailsOf(alarm) },
          lifeMs: TEXT_LIFE_MS,
        };
        const where = { role: 'ops', access: 'manager', deactivatedAt: null };
        for (const manager of await db.User.findAll({ where, transaction })) {
          await notifier.send({ ...text, userId: manager.id }, transaction);
        }
      }
    });

  return { read: (id) => db.Alarm.read(id), take, close, escalateUntaken };
}
