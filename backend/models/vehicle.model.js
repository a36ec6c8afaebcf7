import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export const defineVehicle = ({ sequelize }) =>
  sequelize.define('Vehicle', {
    id: uuidKey(),
    model: DataTypes.TEXT,
    plate: DataTypes.TEXT,
    colour: DataTypes.TEXT,
    seats: DataTypes.INTEGER,
    electric: DataTypes.BOOLEAN,
    retiredAt: DataTypes.DATE,
  });
