import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

/** A trigger adds a row whenever a user's number changes. */
export const defineEarlierNumber = ({ sequelize }) =>
  sequelize.define('EarlierNumber', {
    id: serialKey(),
    userId: DataTypes.UUID,
    phone: DataTypes.TEXT,
    lastCodeId: DataTypes.BIGINT,
  });
