import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../utils/refusal.js';
import { checkStep } from '../rides/moveRide.js';

/** Ops book a ride that found no driver again, for its rider. */
export function createRebookingService({ db, quotes, bookings, withLockedRide, moveRide }) {
  async function book({ id, riderId, pickupNote }, desk) {
    const { pickup, dropoff } = await db.Ride.readTrip(id);
    const rider = await db.User.findByPk(riderId);
    if (rider.deletionRequestedAt) throw new Refusal('not_found');
    const quote = await quotes.create(riderId, { pickup, dropoff });
    try {
      return await bookings.bookForCaller(desk, { quoteId: quote.id, pickupNote });
    } catch (error) {
      if (error.code !== 'ride_in_progress') throw error;
      // The rider or a colleague may just have booked the very same.
      const open = await db.Ride.readOpenOf(rider);
      if (isDeepStrictEqual([open?.pickup, open?.dropoff], [pickup, dropoff])) return open.id;
      throw new Refusal('rider_on_ride', { rideId: open?.id });
    }
  }

  /** Gives the id of the new ride, whether this call or an earlier one booked it. */
  async function bookAgain(command, desk) {
    const ended = await db.Ride.findByPk(command.rideId);
    if (!ended) throw new Refusal('not_found');
    checkStep(ended, 'book_again', command.actor.role);
    const rebookedRideId = ended.rebookedRideId ?? (await book(ended, desk));

    await withLockedRide(command, async (ride, transaction) => {
      if (ride.rebookedRideId) return;
      const move = { step: 'book_again', changes: { rebookedRideId } };
      await moveRide(ride, command, move, transaction);
    });
    return rebookedRideId;
  }

  return { bookAgain };
}
