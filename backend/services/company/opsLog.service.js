import { isDeepStrictEqual } from 'node:util';

/** `{ field: { from, to } }` for the log, or null if `given` changes nothing. */
export function changesBetween(before, given) {
  const changes = Object.entries(given)
    .filter(([field, to]) => to !== undefined && !isDeepStrictEqual(before[field] ?? null, to))
    .map(([field, to]) => [field, { from: before[field], to }]);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

export function createOpsLogService({ db, clock }) {
  /**
   * Notes who in ops did what. `action` reads like `driver.updated`, and its first word is the kind
   * of thing that `id` names. Names and numbers belong in `details` alone, which erasure empties.
   */
  const record = (actor, action, { id, details }, transaction) =>
    db.OpsLog.create(
      {
        actorId: actor.id,
        action,
        subjectType: action.split('.')[0],
        subjectId: id,
        details,
        createdAt: clock.now(),
      },
      { transaction },
    );

  return { record, list: db.OpsLog.readPage };
}
