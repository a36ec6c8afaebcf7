import { DataTypes } from 'sequelize';
import { prepared } from '../config/prepared.js';
import { uuidKey } from './columns.js';

const ADD = prepared(`
  INSERT INTO quotes (rider_id, pickup, dropoff, route_geometry, distance_km, hailing_fee,
                      distance_charge, minimum_adjustment, total, trip_seconds, pickup_at, expires_at)
  VALUES ($riderId, $pickup, $dropoff, $routeGeometry, $distanceKm, $hailingFee,
          $distanceCharge, $minimumAdjustment, $total, $tripSeconds, $pickupAt, $expiresAt)
  RETURNING id, currency`);

const DELETE_UNBOOKED = `
  DELETE FROM quotes q
  WHERE q.expires_at < $expiredBefore AND NOT EXISTS (SELECT FROM rides r WHERE r.quote_id = q.id)
    AND NOT EXISTS (
      SELECT FROM reservations b
      WHERE b.quote_id = q.id AND (b.status = 'booked' OR b.pickup_at >= $expiredBefore)
    )`;

export function defineQuote({ sequelize, sql }) {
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
      pickupAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'quotes' },
  );

  return Object.assign(Quote, {
    add: async (quote) => ({ ...(await sql(ADD, quote))[0], ...quote }),
    destroyUnbooked: (expiredBefore) => sql(DELETE_UNBOOKED, { expiredBefore }),
  });
}
