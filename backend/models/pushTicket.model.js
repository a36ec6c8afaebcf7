import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const definePushTicket = ({ sequelize }) =>
  sequelize.define('PushTicket', {
    id: primaryKey(DataTypes.TEXT),
    token: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
