import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { lockRecord } from '../../models/locks.js';
import { earlier } from '../../utils/clock.js';

// The same words from the same person within this time are a double click, or a retry.
const REPEAT_WITHIN_MS = 5 * MINUTE;

/** Tells whether the note was added. */
export async function addUnlessRepeated(model, note, now, transaction) {
  const lately = { createdAt: { [Op.gt]: earlier(now, REPEAT_WITHIN_MS) } };
  if (await model.count({ where: { ...note, ...lately }, transaction })) return false;
  await model.create({ ...note, createdAt: now }, { transaction });
  return true;
}

/** What ops write down about a ride, for each other. */
export function createRideNoteService({ db, clock, opsLog }) {
  async function addWithin(transaction, actor, { id, text, aboutFeedback = false }) {
    await lockRecord(db.Ride, id, transaction);
    const note = { rideId: id, authorId: actor.id, text, aboutFeedback };
    if (!(await addUnlessRepeated(db.RideNote, note, clock.now(), transaction))) return;
    await opsLog.record(actor, 'ride.noted', { id }, transaction);
  }

  const add = (actor, note) => db.transaction((transaction) => addWithin(transaction, actor, note));

  return { add, addWithin };
}
