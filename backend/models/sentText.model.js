import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';
import { lockNamed } from './queries/fragments.js';

const LOCK_COUNTING = lockNamed('sent_texts');

const ADD_WITHIN_CAPS = `
  INSERT INTO sent_texts (is_abroad, created_at)
  SELECT $isAbroad::boolean, $now::timestamptz
  FROM sent_texts WHERE created_at > $now::timestamptz - interval '24 hours'
  HAVING count(*) < $perDay AND (NOT $isAbroad OR count(*) FILTER (WHERE is_abroad) < $abroadPerDay)
  RETURNING id`;

export function defineSentText({ sequelize, sql }) {
  const SentText = sequelize.define('SentText', {
    id: serialKey(),
    isAbroad: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });

  return Object.assign(SentText, {
    /** Counts one text and gives its row, or nothing if a cap is spent. Senders take turns. */
    addWithinCaps: (values) =>
      sequelize.transaction(async (transaction) => {
        await sql(LOCK_COUNTING, {}, transaction);
        return (await sql(ADD_WITHIN_CAPS, values, transaction))[0];
      }),
  });
}
