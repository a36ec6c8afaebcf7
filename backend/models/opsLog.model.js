import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';
import { selectPage } from './queries/selectPage.js';

const ENTRIES = {
  columns: `
    l.id, l.created_at AS "createdAt", l.action, l.actor_id AS "actorId",
    l.subject_type AS "subjectType",
    l.subject_id AS "subjectId", l.details ->> 'label' AS label, l.details -> 'changes' AS changes,
    (SELECT first_name FROM users WHERE id = l.actor_id) AS "actorName"`,
  from: 'ops_log l',
  order: { 'l.id': 'bigint' },
  newestFirst: true,
};

export function defineOpsLog({ sequelize, sql }) {
  const OpsLog = sequelize.define(
    'OpsLog',
    {
      id: serialKey(),
      actorId: DataTypes.UUID,
      action: DataTypes.TEXT,
      subjectType: DataTypes.TEXT,
      subjectId: DataTypes.UUID,
      details: DataTypes.JSONB,
      idempotencyKey: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'ops_log' },
  );

  return Object.assign(OpsLog, {
    readPage(filters) {
      const where = [
        filters.actorId && 'l.actor_id = $actorId',
        filters.subjectType && 'l.subject_type = $subjectType',
      ];
      return selectPage(sql, { ...ENTRIES, where }, filters);
    },
  });
}
