import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineRating = ({ sequelize }) =>
  sequelize.define('Rating', {
    rideId: primaryKey(DataTypes.UUID),
    driverId: DataTypes.UUID,
    stars: DataTypes.INTEGER,
    feedback: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    handledAt: DataTypes.DATE,
    handledById: DataTypes.UUID,
  });
