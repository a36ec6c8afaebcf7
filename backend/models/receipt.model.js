import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export const receiptNumber = (count) => `TY-${String(count).padStart(7, '0')}`;

const RAISE_COUNTER = `
  UPDATE receipt_counter SET last_number = last_number + 1 RETURNING last_number AS count`;

export function defineReceipt({ sequelize, sql }) {
  const Receipt = sequelize.define('Receipt', {
    rideId: primaryKey(DataTypes.UUID),
    number: DataTypes.TEXT,
    lines: DataTypes.JSONB,
    total: DataTypes.DECIMAL,
    issuedAt: DataTypes.DATE,
  });

  return Object.assign(Receipt, {
    async takeNumber(transaction) {
      const [{ count }] = await sql(RAISE_COUNTER, {}, transaction);
      return receiptNumber(count);
    },
  });
}
