import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

export function createAccountService({ db, clock, sessions, reservationChanges }) {
  async function update({ id }, { firstName, language }) {
    const user = await db.User.findByPk(id);
    return user.update({ firstName, language });
  }

  /** Closes the account at once. The erasure sweep does the rest. */
  const requestDeletion = ({ id, role }) =>
    db.transaction(async (transaction) => {
      const user = await db.User.findByPk(id, locked(transaction));
      // Locked, so that no shift starts after the check.
      const driver = await db.Driver.findByPk(id, locked(transaction));
      if (await db.Ride.count({ where: { [`${role}Id`]: id, isOpen: true }, transaction })) {
        throw new Refusal('ride_in_progress');
      }
      if (driver?.onShift) throw new Refusal('end_shift_first');
      await user.update({ deletionRequestedAt: clock.now() }, { transaction });
      await reservationChanges.cancelAllOf(id, 'account_closed', transaction);
      await sessions.revokeAll(id, transaction);
    });

  return { update, requestDeletion };
}
