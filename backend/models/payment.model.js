import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const definePayment = ({ sequelize }) =>
  sequelize.define('Payment', {
    rideId: primaryKey(DataTypes.UUID),
    attempt: DataTypes.INTEGER,
    amount: DataTypes.DECIMAL,
    method: DataTypes.TEXT,
    confirmedByDriverId: DataTypes.UUID,
    recordedByOpsId: DataTypes.UUID,
    approvalRef: DataTypes.TEXT,
    confirmedAt: DataTypes.DATE,
    state: DataTypes.TEXT,
    isCorrected: DataTypes.BOOLEAN,
  });
