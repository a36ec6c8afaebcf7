import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export const defineSavedPlace = ({ sequelize }) =>
  sequelize.define('SavedPlace', {
    id: uuidKey(),
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    name: DataTypes.TEXT,
    place: DataTypes.JSONB,
  });
