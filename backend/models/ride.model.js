import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { rideDispatchQueries } from './queries/rideDispatch.queries.js';
import { rideReadingQueries } from './queries/rideReading.queries.js';
import { rideSearchQueries } from './queries/rideSearch.queries.js';
import { tripQueries } from './queries/trip.queries.js';

export function defineRide({ sequelize, sql }) {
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
    pickupAt: DataTypes.DATE,
    pickupNote: DataTypes.TEXT,
    linkOrigin: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    assignedAt: DataTypes.DATE,
    acceptedAt: DataTypes.DATE,
    arrivedAt: DataTypes.DATE,
    startedAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    statusAt: DataTypes.DATE,
    deadlineAt: DataTypes.DATE,
    cardDeclinedAt: DataTypes.DATE,
    chargeQuestion: DataTypes.TEXT,
    cancelledBy: DataTypes.TEXT,
    cancelCode: DataTypes.TEXT,
    cancelNote: DataTypes.TEXT,
    awaitedDriverId: DataTypes.UUID,
    lostDriverId: DataTypes.UUID,
    promisedPickupSeconds: DataTypes.INTEGER,
    etaSeconds: DataTypes.INTEGER,
    etaRoutedAt: DataTypes.DATE,
    approachGeometry: DataTypes.TEXT,
    acceptedOdometerMetres: DataTypes.DOUBLE,
    rescuePickup: DataTypes.JSONB,
    rescueGeometry: DataTypes.TEXT,
    rescueMetres: DataTypes.INTEGER,
    rescueSeconds: DataTypes.INTEGER,
    firstPromisedAt: DataTypes.DATE,
    firstArrivedAt: DataTypes.DATE,
    firstStartedAt: DataTypes.DATE,
    rebookedRideId: DataTypes.UUID,
  });

  return Object.assign(
    Ride,
    rideReadingQueries(sql),
    rideDispatchQueries(sql),
    rideSearchQueries(sql),
    tripQueries(sql),
  );
}
