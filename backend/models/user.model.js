import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export function defineUser({ sequelize }) {
  const User = sequelize.define('User', {
    id: uuidKey(),
    phone: DataTypes.TEXT,
    firstName: DataTypes.TEXT,
    role: DataTypes.TEXT,
    language: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    deactivatedAt: DataTypes.DATE,
    deletionRequestedAt: DataTypes.DATE,
    erasedAt: DataTypes.DATE,
  });

  /** The account that a number signs in to. One that awaits erasure has given its number up. */
  User.findByPhone = (phone, options) =>
    User.findOne({ where: { phone, deletionRequestedAt: null }, ...options });

  return User;
}
