import { spanOf } from './days.js';
import { lockRecord } from './records.js';

const NOT_HANDLED = { handledAt: null, handledById: null };

export function createFeedbackService({ db, clock, opsLog }) {
  const list = (filters) => db.ops.pageOfFeedback({ ...filters, ...spanOf(filters) });

  const setHandled = (actor, { id, handled }) =>
    db.transaction(async (transaction) => {
      const rating = await lockRecord(db.Rating, id, transaction);
      if (handled === Boolean(rating.handledAt)) return;
      const mark = handled ? { handledAt: clock.now(), handledById: actor.id } : NOT_HANDLED;
      await rating.update(mark, { transaction });
      await opsLog.record(
        actor,
        handled ? 'feedback.handled' : 'feedback.reopened',
        { id },
        transaction,
      );
    });

  return { list, setHandled };
}
