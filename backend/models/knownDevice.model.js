import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineKnownDevice = ({ sequelize }) =>
  sequelize.define('KnownDevice', {
    userId: primaryKey(DataTypes.UUID),
    keyHash: primaryKey(DataTypes.TEXT),
    signedInAt: DataTypes.DATE,
  });
