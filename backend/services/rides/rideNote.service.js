import { lockRecord } from '../../models/locks.js';
import { addUnlessRepeated } from '../../models/notes.js';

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
