import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

export function createAccountService({ db, clock, sessions, shifts }) {
  async function update({ id }, { firstName, language }) {
    const user = await db.User.findByPk(id);
    return user.update({ firstName, language });
  }

  /** Closes the account at once. The erasure sweep does the rest. */
  const requestDeletion = ({ id, role }) =>
    db.transaction(async (transaction) => {
      const user = await db.User.findByPk(id, locked(transaction));
      // First, because it locks the driver, so that dispatch cannot slip a ride in after the check.
      if (role === 'driver') await shifts.endWithin(transaction, id, { by: 'driver' });
      if (await db.Ride.count({ where: { [`${role}Id`]: id, isOpen: true }, transaction })) {
        throw new Refusal('ride_in_progress');
      }
      await user.update({ deletionRequestedAt: clock.now() }, { transaction });
      await sessions.revokeAll(id, transaction);
    });

  return { update, requestDeletion };
}
