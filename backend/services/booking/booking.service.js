import { DRIVER_SEARCH_MS } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';

export function createBookingService({ db, bus, clock, quotes }) {
  async function whyNotBooked(rider, quoteId, now) {
    const quote = await db.Quote.findOne({ where: { id: quoteId, riderId: rider.id } });
    if (!quote) return new Refusal('not_found');
    if (quote.expiresAt > now || (await db.Ride.readOpenOf(rider))) {
      return new Refusal('ride_in_progress');
    }
    return new Refusal('quote_expired', undefined, { quote: await quotes.create(rider.id, quote) });
  }

  /** Gives the id of the quote's ride, whether this call or an earlier one booked it. */
  async function book(rider, { quoteId, pickupNote }, desk) {
    const now = clock.now();
    const deadlineAt = later(now, DRIVER_SEARCH_MS);
    const ride = await db.Ride.book({
      quoteId,
      riderId: rider.id,
      pickupNote,
      now,
      deadlineAt,
      ...desk,
    });
    if (ride) {
      await bus.publish('ride', ride);
      return ride.id;
    }

    const bookedBefore = await db.Ride.findOne({ where: { quoteId, riderId: rider.id } });
    if (bookedBefore) return bookedBefore.id;
    throw await whyNotBooked(rider, quoteId, now);
  }

  /** `desk` is `{ actorId, linkOrigin }`: who took the call, and where the caller's links lead. */
  async function bookForCaller(desk, booking) {
    const quote = await db.Quote.findByPk(booking.quoteId);
    const rider = quote && (await db.User.findByPk(quote.riderId));
    if (rider?.role !== 'rider' || rider.deletionRequestedAt) throw new Refusal('not_found');
    return book(rider, booking, desk);
  }

  return { book, bookForCaller };
}
