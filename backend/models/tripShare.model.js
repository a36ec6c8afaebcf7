import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

const DELETE_DEAD = `
  DELETE FROM trip_shares s USING rides r WHERE r.id = s.ride_id AND NOT r.is_open`;

export function defineTripShare({ sequelize, sql }) {
  const TripShare = sequelize.define('TripShare', {
    tokenHash: primaryKey(DataTypes.TEXT),
    rideId: DataTypes.UUID,
  });

  return Object.assign(TripShare, { destroyDead: () => sql(DELETE_DEAD) });
}
