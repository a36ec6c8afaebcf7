import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

export const defineLedgerEntry = ({ sequelize }) =>
  sequelize.define('LedgerEntry', {
    id: serialKey(),
    rideId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    attempt: DataTypes.INTEGER,
    amount: DataTypes.DECIMAL,
    at: DataTypes.DATE,
    recordedAt: DataTypes.DATE,
    driverId: DataTypes.UUID,
    vehicleId: DataTypes.UUID,
    plate: DataTypes.TEXT,
    approvalRef: DataTypes.TEXT,
    reason: DataTypes.TEXT,
    creditNote: DataTypes.TEXT,
    issuer: DataTypes.JSONB,
  });
