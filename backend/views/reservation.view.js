/** A row of models/queries/reservation.queries.js, for its rider or for ops who dispatch. */
export const reservationView = (row, role) => ({
  id: row.id,
  status: row.status,
  pickupAt: row.pickupAt,
  pickup: row.pickup,
  dropoff: row.dropoff,
  pickupNote: row.pickupNote,
  fare: row.fare,
  currency: row.currency,
  distanceKm: row.distanceKm,
  rideId: row.rideId,
  cancelReason: row.cancelReason,
  isInDoubt: row.status === 'booked' && row.warnedAt !== null,
  ...(role === 'ops' && {
    rider: { id: row.riderId, firstName: row.riderName, phone: row.riderPhone },
    risk: row.risk,
  }),
});
