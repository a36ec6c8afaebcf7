import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

/** The length of the trip of `quotes q`. */
export const TRIP_COLUMNS = `
  (q.distance_km * 1000)::int AS "tripMetres", q.trip_seconds AS "tripSeconds"`;

const TRIP = `SELECT ${TRIP_COLUMNS} FROM quotes q WHERE q.id = $id`;

const DELETE_UNBOOKED = `
  DELETE FROM quotes q
  WHERE q.expires_at < $expiredBefore AND NOT EXISTS (SELECT FROM rides r WHERE r.quote_id = q.id)`;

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
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'quotes' },
  );

  return Object.assign(Quote, {
    readTrip: async (id, transaction) => (await sql(TRIP, { id }, transaction))[0],
    destroyUnbooked: (expiredBefore) => sql(DELETE_UNBOOKED, { expiredBefore }),
  });
}
