import { later } from '../../utils/clock.js';
import { isServed } from '../company/area.service.js';
import { PLANNED_AHEAD_MS, searchEndOf } from '../dispatch/agreedTime.js';
import { whyVoid } from './risks.js';

/** Hands reservations to the planner, and turns them into rides. */
export function createReservationStartService({ db, bus, clock, areas, reservationChanges }) {
  /** No car is kept past the agreed time for a rider who is still in another. */
  async function findPlannable(now) {
    const coming = await db.Reservation.readToCome(later(now, PLANNED_AHEAD_MS));
    const active = await areas.active();
    return coming
      .filter((each) => !whyVoid(each, now) && isServed(each, active))
      .filter(({ isRiderOnRide, pickupAt }) => !isRiderOnRide || pickupAt > now)
      .map((each) => ({ ...each, isReservation: true, deadlineAt: searchEndOf(each, now) }));
  }

  /** Does nothing while the rider is on another ride. */
  const start = (seen) =>
    reservationChanges.ifStillBooked(seen, async (reservation, transaction) => {
      const { quoteId, riderId, pickupAt, pickupNote, linkOrigin } = reservation;
      const now = clock.now();
      const deadlineAt = searchEndOf(reservation, now);
      const booking = { quoteId, riderId, pickupAt, pickupNote, linkOrigin, now, deadlineAt };
      const ride = await db.Ride.book(booking, transaction);
      if (!ride) return;

      const event = !reservation.remindedAt && !reservation.warnedAt && 'reservation_reminder';
      const changes = { status: 'dispatched', rideId: ride.id, pickupNote: null, event };
      await reservationChanges.save(reservation, changes, transaction);
      await bus.publish('ride', ride, transaction);
    });

  return { findPlannable, start };
}
