import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineReceiptLink = ({ sequelize }) =>
  sequelize.define('ReceiptLink', {
    tokenHash: primaryKey(DataTypes.TEXT),
    rideId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  });
