import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { rideDispatchQueries } from './rideDispatch.queries.js';
import { rideReadingQueries } from './rideReading.queries.js';

export function defineRide({ sequelize, prepare }) {
  const Ride = sequelize.define('Ride', {
    id: uuidKey(),
    serial: DataTypes.BIGINT,
    quoteId: DataTypes.UUID,
    riderId: DataTypes.UUID,
    driverId: DataTypes.UUID,
    vehicleId: DataTypes.UUID,
    vehicle: DataTypes.JSONB,
    status: DataTypes.TEXT,
    isOpen: DataTypes.BOOLEAN,
    version: DataTypes.INTEGER,
    fare: DataTypes.DECIMAL,
    pickupNote: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    assignedAt: DataTypes.DATE,
    acceptedAt: DataTypes.DATE,
    arrivedAt: DataTypes.DATE,
    startedAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    statusAt: DataTypes.DATE,
    deadlineAt: DataTypes.DATE,
    cardDeclinedAt: DataTypes.DATE,
    cancelledBy: DataTypes.TEXT,
    cancelReason: DataTypes.TEXT,
    lostDriverId: DataTypes.UUID,
    promisedPickupSeconds: DataTypes.INTEGER,
    etaSeconds: DataTypes.INTEGER,
    etaRoutedAt: DataTypes.DATE,
  });

  return Object.assign(Ride, rideReadingQueries(prepare), rideDispatchQueries(prepare));
}
