import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../utils/refusal.js';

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
        details: details && { ...details, requestHash: actor.request?.hash },
        idempotencyKey: actor.request?.key,
        createdAt: clock.now(),
      },
      { transaction },
    );

  /**
   * Makes `create(actor, fields)`, which logs one entry and gives the new id, safe to repeat after a
   * lost reply. A repeat fails on that entry's key, if not sooner, and then gives the first id.
   */
  const once =
    (create) =>
    async (actor, { 'idempotency-key': key, ...fields }) => {
      if (!key) return create(actor, fields);
      // `convertRider` answers a question, and is no part of the record.
      const { convertRider, ...content } = fields;
      const request = { key, hash: hash('sha256', JSON.stringify(content)) };
      try {
        return await create({ ...actor, request }, fields);
      } catch (error) {
        const first = await db.OpsLog.findOne({
          where: { idempotencyKey: key, actorId: actor.id },
        });
        if (!first?.details) throw error;
        if (first.details.requestHash === request.hash) return first.subjectId;
        throw new Refusal('already_added', { name: first.details.label });
      }
    };

  return { record, once, list: db.OpsLog.readPage };
}
