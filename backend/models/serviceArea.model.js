import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export const defineServiceArea = ({ sequelize }) =>
  sequelize.define('ServiceArea', {
    id: uuidKey(),
    name: DataTypes.TEXT,
    polygon: DataTypes.JSONB,
    active: DataTypes.BOOLEAN,
  });
