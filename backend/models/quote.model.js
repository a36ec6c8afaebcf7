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

  const insertQuote = prepare(`
    INSERT INTO quotes (rider_id, pickup, dropoff, route_geometry, distance_km, hailing_fee,
                        distance_charge, minimum_adjustment, total, trip_seconds, expires_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
    RETURNING id, currency`);
  const deleteUnbooked = prepare(`
    DELETE FROM quotes q
    WHERE q.expires_at < $1 AND NOT EXISTS (SELECT FROM rides r WHERE r.quote_id = q.id)`);

  Quote.insert = async (quote) => {
    const { riderId, pickup, dropoff, routeGeometry, tripSeconds, expiresAt } = quote;
    const { distanceKm, hailingFee, distanceCharge, minimumAdjustment, total } = quote;
    const fare = [distanceKm, hailingFee, distanceCharge, minimumAdjustment, total];
    const values = [riderId, pickup, dropoff, routeGeometry, ...fare, tripSeconds, expiresAt];
    return { ...(await insertQuote(values))[0], ...quote };
  };

  Quote.destroyUnbooked = (expiredBefore) => deleteUnbooked([expiredBefore]);

  return Quote;
}
