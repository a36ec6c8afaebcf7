import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

const OF_RIDER = `
  SELECT driver_id AS "driverId", reason, created_at AS since
  FROM separated_pairs WHERE rider_id = $riderId`;

export function defineSeparatedPair({ sequelize, sql }) {
  const SeparatedPair = sequelize.define('SeparatedPair', {
    riderId: primaryKey(DataTypes.UUID),
    driverId: primaryKey(DataTypes.UUID),
    reason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  return Object.assign(SeparatedPair, { readOf: (riderId) => sql(OF_RIDER, { riderId }) });
}
