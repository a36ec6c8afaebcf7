import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

export function defineTripShare({ sequelize, prepare }) {
  const TripShare = sequelize.define('TripShare', {
    tokenHash: primaryKey(DataTypes.TEXT),
    rideId: DataTypes.UUID,
  });

  const deleteDead = prepare(
    'DELETE FROM trip_shares s USING rides r WHERE r.id = s.ride_id AND NOT r.is_open',
  );

  TripShare.destroyDead = () => deleteDead([]);

  return TripShare;
}
