import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { reservationQueries } from './queries/reservation.queries.js';

export function defineReservation({ sequelize, sql }) {
  const Reservation = sequelize.define('Reservation', {
    id: uuidKey(),
    quoteId: DataTypes.UUID,
    riderId: DataTypes.UUID,
    pickupAt: DataTypes.DATE,
    pickupNote: DataTypes.TEXT,
    linkOrigin: DataTypes.TEXT,
    status: DataTypes.TEXT,
    rideId: DataTypes.UUID,
    cancelReason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    remindedAt: DataTypes.DATE,
    doubtedSince: DataTypes.DATE,
    warnedAt: DataTypes.DATE,
  });

  return Object.assign(Reservation, reservationQueries(sql));
}
