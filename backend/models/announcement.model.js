import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineAnnouncement = ({ sequelize }) =>
  sequelize.define('Announcement', {
    audience: primaryKey(DataTypes.TEXT),
    id: DataTypes.UUID,
    en: DataTypes.TEXT,
    nl: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
  });
