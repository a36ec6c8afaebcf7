import { HOUR } from '@tyari/common/limits.js';
import { lockRecord } from '../../models/locks.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { erasureDueAt } from './erasure.service.js';

const LOGGED_AS = { rider: 'rider', driver: 'driver', ops: 'account' };

// The sweep runs every hour, so an account that is due is gone by then.
const withDueDate = (request) => ({
  ...request,
  dueAt: later(erasureDueAt({ ...request, deletionRequestedAt: request.requestedAt }), HOUR),
});

export function createDeletionService({ db, clock, erasure, opsLog }) {
  async function list(page) {
    const { rows, nextCursor } = await db.User.readDeletionPage(page);
    return { rows: rows.map(withDueDate), nextCursor };
  }

  /** Erases a held account now. Deactivated staff cannot sign in to ask, so it goes for them too. */
  async function release(actor, { id }) {
    await db.riders.holdOpenCases();
    await db.transaction(async (transaction) => {
      const user = await lockRecord(db.User, id, transaction);
      const hasLeft = user.deletionRequestedAt || user.deactivatedAt;
      if (!(user.role === 'rider' ? user.isHeld : hasLeft)) throw new Refusal('not_found');
      if (user.erasedAt) return;
      const driver = await db.Driver.findByPk(id, { transaction });
      if (driver?.onShift) throw new Refusal('driver_on_ride', { driverName: driver.fullName });
      user.deletionRequestedAt ??= clock.now();
      await user.save({ transaction });
      await erasure.eraseWithin(transaction, id);
      await opsLog.record(actor, `${LOGGED_AS[user.role]}.released`, { id }, transaction);
    });
  }

  return { list, release };
}
