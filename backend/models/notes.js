import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { earlier } from '../utils/clock.js';

// The same words from the same person within this time are a double click, or a retry.
export const REPEAT_WITHIN_MS = 5 * MINUTE;

/** Adds a note on a ride or on a rider, and tells whether it did. */
export async function addUnlessRepeated(model, note, now, transaction) {
  const lately = { createdAt: { [Op.gt]: earlier(now, REPEAT_WITHIN_MS) } };
  if (await model.count({ where: { ...note, ...lately }, transaction })) return false;
  await model.create({ ...note, createdAt: now }, { transaction });
  return true;
}
