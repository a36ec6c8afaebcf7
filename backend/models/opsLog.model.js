import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

export const defineOpsLog = ({ sequelize }) =>
  sequelize.define(
    'OpsLog',
    {
      id: serialKey(),
      actorId: DataTypes.UUID,
      action: DataTypes.TEXT,
      subjectType: DataTypes.TEXT,
      subjectId: DataTypes.UUID,
      details: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'ops_log' },
  );
