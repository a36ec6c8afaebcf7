import { HOUR } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { erasureDueAt } from '../erasure.service.js';
import { lockRecord } from './records.js';

// The sweep runs every hour, so an account that is due is gone by then.
const withDueDate = (request) => ({
  ...request,
  dueAt: later(
    erasureDueAt({ role: request.role, deletionRequestedAt: request.requestedAt }),
    HOUR,
  ),
});

export function createDeletionService({ db, erasure, opsLog }) {
  async function list(page) {
    const { rows, nextCursor } = await db.ops.pageOfDeletions(page);
    return { rows: rows.map(withDueDate), nextCursor };
  }

  const releaseDriver = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const user = await lockRecord(db.User, id, transaction);
      if (user.role !== 'driver' || !user.deletionRequestedAt) throw new Refusal('not_found');
      if (user.erasedAt) return;
      await erasure.eraseWithin(transaction, id);
      await opsLog.record(actor, 'driver.released', { id }, transaction);
    });

  return { list, releaseDriver };
}
