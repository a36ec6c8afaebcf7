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

  return { record };
}
