import { locked, lockRecord } from '../../models/locks.js';
import { spanOf } from '../../utils/dayRange.js';
import { Refusal } from '../../utils/refusal.js';

const NOT_HANDLED = { handledAt: null, handledById: null };

/** Riders rate their rides, and ops follow the ratings up. */
export function createFeedbackService({
  db,
  clock,
  opsLog,
  rideNotes,
  separations,
  withLockedRide,
  moveRide,
}) {
  const rate = (command, { stars, feedback }) =>
    withLockedRide(command, async (ride, transaction) => {
      if (await db.Rating.findByPk(ride.id, { transaction })) throw new Refusal('already_rated');
      const { recordedAt } = await moveRide(ride, command, { step: 'rate' }, transaction);
      await db.Rating.create(
        { rideId: ride.id, driverId: ride.driverId, stars, feedback, createdAt: recordedAt },
        { transaction },
      );
      if (stars === 1) await separations.keepApart(ride, 'one_star', transaction);
    });

  /** A ride is rated once, but what its rider wrote for a second rating must still reach ops. */
  const addLateText = (command, { feedback: text }) =>
    withLockedRide(command, async (ride, transaction) => {
      const rating = await db.Rating.findByPk(ride.id, locked(transaction));
      if (!rating) throw new Refusal('step_not_allowed');
      if (rating.feedback?.includes(text)) return;
      const step = 'late_feedback';
      if (await db.RideEvent.count({ where: { rideId: ride.id, step }, transaction })) {
        throw new Refusal('already_rated');
      }
      await moveRide(ride, command, { step }, transaction);
      const feedback = [rating.feedback, text].filter(Boolean).join('\n');
      await rating.update({ feedback, ...NOT_HANDLED }, { transaction });
    });

  const list = (filters) => db.Rating.readPage({ ...filters, ...spanOf(filters) });

  const setHandled = (actor, { id, handled, note: text }) =>
    db.transaction(async (transaction) => {
      // Kept also if a colleague got there first.
      if (text) await rideNotes.addWithin(transaction, actor, { id, text, aboutFeedback: true });
      const rating = await lockRecord(db.Rating, id, transaction);
      if (handled === Boolean(rating.handledAt)) return;
      const mark = handled ? { handledAt: clock.now(), handledById: actor.id } : NOT_HANDLED;
      await rating.update(mark, { transaction });
      const action = handled ? 'feedback.handled' : 'feedback.reopened';
      await opsLog.record(actor, action, { id }, transaction);
    });

  return { rate, addLateText, list, setHandled };
}
