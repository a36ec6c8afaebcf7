import { HOUR } from '@tyari/common/limits.js';
import { lockRecord } from '../../models/locks.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { erasureDueAt } from './erasure.service.js';

// The sweep runs every hour, so an account that is due is gone by then.
const withDueDate = (request) => ({
  ...request,
  dueAt: later(
    erasureDueAt({ role: request.role, deletionRequestedAt: request.requestedAt }),
    HOUR,
  ),
});

export function createDeletionService({ db, clock, erasure, opsLog }) {
  async function list(page) {
    const { rows, nextCursor } = await db.User.readDeletionPage(page);
    return { rows: rows.map(withDueDate), nextCursor };
  }

  /** A deactivated driver cannot sign in to ask, so ops may do it for them. */
  const releaseDriver = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const user = await lockRecord(db.User, id, transaction);
      const hasLeft = user.deletionRequestedAt || user.deactivatedAt;
      if (user.role !== 'driver' || !hasLeft) throw new Refusal('not_found');
      if (user.erasedAt) return;
      const { onShift, fullName } = await db.Driver.findByPk(id, { transaction });
      if (onShift) throw new Refusal('driver_on_ride', { driverName: fullName });
      user.deletionRequestedAt ??= clock.now();
      await user.save({ transaction });
      await erasure.eraseWithin(transaction, id);
      await opsLog.record(actor, 'driver.released', { id }, transaction);
    });

  return { list, releaseDriver };
}
