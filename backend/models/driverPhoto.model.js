import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export const defineDriverPhoto = ({ sequelize }) =>
  sequelize.define('DriverPhoto', {
    id: uuidKey(),
    driverId: DataTypes.UUID,
    jpeg: DataTypes.BLOB,
  });
