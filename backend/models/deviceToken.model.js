import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineDeviceToken = ({ sequelize }) =>
  sequelize.define('DeviceToken', {
    token: primaryKey(DataTypes.TEXT),
    userId: DataTypes.UUID,
    sessionId: DataTypes.UUID,
    platform: DataTypes.TEXT,
    updatedAt: DataTypes.DATE,
  });
