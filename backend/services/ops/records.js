import { isDeepStrictEqual } from 'node:util';
import { locked } from '../../models/columns.js';
import { Refusal } from '../../utils/refusal.js';

export async function lockRecord(model, id, transaction) {
  const record = await model.findByPk(id, locked(transaction));
  if (!record) throw new Refusal('not_found');
  return record;
}

/** `{ field: { from, to } }` for the log, or null if `given` changes nothing. */
export function changesBetween(before, given) {
  const changes = Object.entries(given)
    .filter(([field, to]) => to !== undefined && !isDeepStrictEqual(before[field] ?? null, to))
    .map(([field, to]) => [field, { from: before[field], to }]);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
