import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { lockRecord } from '../../models/locks.js';
import { earlier } from '../../utils/clock.js';

// The same words from the same person within this time are a double click, or a retry.
const REPEAT_WITHIN_MS = 5 * MINUTE;

/** What ops write down about a ride, for each other. */
export function createRideNoteService({ db, clock, opsLog }) {
  async function addWithin(transaction, actor, { id, text, aboutFeedback = false }) {
    await lockRecord(db.Ride, id, transaction);
    const note = { rideId: id, authorId: actor.id, text, aboutFeedback };
    const lately = { createdAt: { [Op.gt]: earlier(clock.now(), REPEAT_WITHIN_MS) } };
    if (await db.RideNote.count({ where: { ...note, ...lately }, transaction })) return;

    await db.RideNote.create({ ...note, createdAt: clock.now() }, { transaction });
    await opsLog.record(actor, 'ride.noted', { id }, transaction);
  }

  const add = (actor, note) => db.transaction((transaction) => addWithin(transaction, actor, note));

  return { add, addWithin };
}
