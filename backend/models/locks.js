import { Refusal } from '../utils/refusal.js';

// To avoid deadlocks, rows are locked in one order: user, reservation, ride, driver, vehicle.

/** Query options that hold a row until the transaction ends, while others may still refer to it. */
export const locked = (transaction) => ({ transaction, lock: transaction.LOCK.NO_KEY_UPDATE });

/** Locks the record that a request names, or answers that there is none. */
export async function lockRecord(model, id, transaction) {
  const record = await model.findByPk(id, locked(transaction));
  if (!record) throw new Refusal('not_found');
  return record;
}
