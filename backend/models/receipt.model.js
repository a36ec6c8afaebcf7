import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const receiptNumber = (count) => `TY-${String(count).padStart(7, '0')}`;

export function defineReceipt({ sequelize, prepare }) {
  const Receipt = sequelize.define('Receipt', {
    rideId: primaryKey(DataTypes.UUID),
    number: DataTypes.TEXT,
    lines: DataTypes.JSONB,
    total: DataTypes.DECIMAL,
    issuedAt: DataTypes.DATE,
  });

  const raiseCounter = prepare(
    'UPDATE receipt_counter SET last_number = last_number + 1 RETURNING last_number',
  );

  Receipt.takeNumber = async (transaction) =>
    receiptNumber((await raiseCounter([], transaction))[0].last_number);

  return Receipt;
}
