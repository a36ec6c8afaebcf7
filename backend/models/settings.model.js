import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const defineSettings = ({ sequelize }) =>
  sequelize.define('Settings', {
    onlyRow: primaryKey(DataTypes.BOOLEAN),
    dispatchPhone: DataTypes.TEXT,
    companyName: DataTypes.TEXT,
    companyAddress: DataTypes.TEXT,
    companyTaxNumber: DataTypes.TEXT,
    etaScale: DataTypes.DOUBLE,
  });
