import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';
import { carConditionQueries } from './queries/carCondition.queries.js';
import { fixQueries } from './queries/fix.queries.js';
import { positionQueries } from './queries/position.queries.js';
import { rosterQueries } from './queries/roster.queries.js';

export function defineDriver({ sequelize, sql }) {
  const Driver = sequelize.define('Driver', {
    userId: primaryKey(DataTypes.UUID),
    fullName: DataTypes.TEXT,
    photoUrl: DataTypes.TEXT,
    workPhone: DataTypes.TEXT,
    vehicleId: DataTypes.UUID,
    vettedOn: DataTypes.DATEONLY,
    trainedOn: DataTypes.DATEONLY,
    hours: DataTypes.JSONB,
    absentDays: 'datemultirange',
    shiftId: DataTypes.UUID,
    onShift: DataTypes.BOOLEAN,
    pause: DataTypes.TEXT,
    pausedByOps: DataTypes.BOOLEAN,
    lostRide: DataTypes.JSONB,
    cancelledTrip: DataTypes.JSONB,
    lastWarning: DataTypes.TEXT,
    waitAt: DataTypes.JSONB,
    waitAdvisedAt: DataTypes.DATE,
    lastLat: DataTypes.DOUBLE,
    lastLng: DataTypes.DOUBLE,
    lastHeading: DataTypes.INTEGER,
    lastSeenAt: DataTypes.DATE,
    offRoad: DataTypes.BOOLEAN,
    trustedLat: DataTypes.DOUBLE,
    trustedLng: DataTypes.DOUBLE,
    doubtedSince: DataTypes.DATE,
  });

  const findOnShiftIn = (vehicleId, transaction) =>
    Driver.findOne({ where: { vehicleId, onShift: true }, transaction });

  return Object.assign(
    Driver,
    { findOnShiftIn },
    carConditionQueries(sql),
    fixQueries(sql),
    positionQueries(sql),
    rosterQueries(sql),
  );
}
