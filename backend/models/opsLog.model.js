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

// Subqueries, since for a join the planner would read every ride.
const isErased = (userId) => `(SELECT erased_at FROM users WHERE id = ${userId}) IS NOT NULL`;
const riderOf = (rideId) => `(SELECT rider_id FROM rides WHERE id = ${rideId})`;

const LATEST_SUBJECTS_OF_ERASED = `
  SELECT DISTINCT l.subject_id AS id
  FROM (SELECT subject_id FROM ops_log ORDER BY id DESC LIMIT $entries) l
  LEFT JOIN alarms a ON a.id = l.subject_id
  WHERE ${isErased(riderOf('coalesce(a.ride_id, l.subject_id)'))} OR ${isErased('a.user_id')}`;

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

    /** The ids of erased people's rides and alarms, among the subjects of the latest `entries`. */
    readSubjectsOfErased: async (entries) =>
      (await sql(LATEST_SUBJECTS_OF_ERASED, { entries })).map(({ id }) => id),
  });
}
