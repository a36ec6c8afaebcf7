import { lockRecord } from '../../models/locks.js';
import { addUnlessRepeated } from '../../models/notes.js';
import { readPhone } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';

/** What the desk knows of a rider, and does about them. */
export function createRiderService({ db, clock, opsLog, accounts, reservationChanges }) {
  async function findByPhone({ phone: typed }) {
    const phone = readPhone(typed)?.number;
    const riders = phone ? await db.riders.readByPhone(phone, clock.now()) : [];
    // Whoever is calling from a dormant account's number may be its new holder.
    return riders.map(({ id, firstName, isDormant, closedAt }) => ({
      id,
      firstName: isDormant ? null : firstName,
      isDormant,
      closedAt,
    }));
  }

  async function read(id) {
    const [rider, standing, counts, unpaidFares, notes] = await Promise.all([
      db.riders.read(id, clock.now()),
      db.riders.readStanding(id, clock.now()),
      db.riders.readRideCounts(id),
      db.ledger.readOwedBy(id),
      db.RiderNote.readOf(id),
    ]);
    if (!rider) throw new Refusal('not_found');
    return { ...rider, ...standing, counts, unpaidFares, notes };
  }

  /**
   * Writes `text` down as a note on the rider, runs `change(rider, transaction)` and logs `action`.
   * So the reason for a block is still there after it is lifted.
   */
  const record = (actor, action, { id, text }, change) =>
    db.transaction(async (transaction) => {
      const rider = await lockRecord(db.User, id, transaction);
      if (rider.role !== 'rider' || rider.erasedAt) throw new Refusal('not_found');
      const hasChanged = await change?.(rider, transaction);
      const note = { riderId: id, authorId: actor.id, action, text };
      const isNoted = await addUnlessRepeated(db.RiderNote, note, clock.now(), transaction);
      if (hasChanged || isNoted) await opsLog.record(actor, `rider.${action}`, { id }, transaction);
    });

  const addNote = (actor, note) => record(actor, 'noted', note);

  const block = (actor, { id, reason }) =>
    record(actor, 'blocked', { id, text: reason }, async (rider, transaction) => {
      await reservationChanges.cancelAllOf(id, 'blocked', transaction);
      return !rider.blockedAt && rider.update({ blockedAt: clock.now() }, { transaction });
    });

  const unblock = (actor, { id, reason }) =>
    record(actor, 'unblocked', { id, text: reason }, (_, transaction) =>
      db.riders.unblock(id, transaction),
    );

  /** For someone who asks the desk, such as a caller with no app. */
  async function requestDeletion(actor, { id }) {
    const rider = await db.riders.read(id, clock.now());
    if (!rider) throw new Refusal('not_found');
    if (rider.closedAt) return;
    await accounts.requestDeletion({ id, role: 'rider' });
    await opsLog.record(actor, 'rider.closed', { id });
  }

  return { findByPhone, read, addNote, block, unblock, requestDeletion };
}
