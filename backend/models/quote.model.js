import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export function defineQuote({ sequelize, prepare }) {
  const Quote = sequelize.define(
    'Quote',
    {
      id: uuidKey(),
      riderId: DataTypes.UUID,
      pickup: DataTypes.JSONB,
      dropoff: DataTypes.JSONB,
      routeGeometry: DataTypes.TEXT,
      distanceKm: DataTypes.DECIMAL,
      hailingFee: DataTypes.DECIMAL,
      distanceCharge: DataTypes.DECIMAL,
      minimumAdjustment: DataTypes.DECIMAL,
      total: DataTypes.DECIMAL,
      currency: DataTypes.TEXT,
      tripSeconds: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'quotes' },
  );

  const deleteUnbooked = prepare(`
    DELETE FROM quotes q
    WHERE q.expires_at < $1 AND NOT EXISTS (SELECT FROM rides r WHERE r.quote_id = q.id)`);

  Quote.destroyUnbooked = (expiredBefore) => deleteUnbooked([expiredBefore]);

  return Quote;
}
