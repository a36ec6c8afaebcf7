import { DRIVER_SEARCH_MS, MINUTE } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';

export function createBookingService({ db, bus, clock, quotes, callers }) {
  /** The desk has the rider on the line, so it may book through a wait, though not through a block. */
  async function whyBarred(rider, { isAtDesk }) {
    const now = clock.now();
    const { blockedAt, waitsUntil } = await db.riders.readStanding(rider.id, now);
    if (blockedAt) return new Refusal('rider_blocked', isAtDesk ? { problem: 'desk' } : undefined);
    if (!waitsUntil || isAtDesk) return null;
    const retryAfterMinutes = Math.ceil((waitsUntil - now) / MINUTE);
    return new Refusal('too_many_cancellations', { retryAfterMinutes });
  }

  async function whyNotBooked(rider, quoteId, now) {
    const quote = await db.Quote.findOne({ where: { id: quoteId, riderId: rider.id } });
    if (!quote) return new Refusal('not_found');
    if (quote.pickupAt) return new Refusal('wrong_quote');
    if (quote.expiresAt > now || (await db.Ride.readOpenOf(rider))) {
      return new Refusal('ride_in_progress');
    }
    return quotes.refuseExpired(quote);
  }

  /** Gives the id of the quote's ride, whether this call or an earlier one booked it. */
  async function book(rider, { quoteId, pickupNote }, desk) {
    const now = clock.now();
    const deadlineAt = later(now, DRIVER_SEARCH_MS);
    const bar = await whyBarred(rider, { isAtDesk: Boolean(desk) });
    const ride =
      !bar &&
      (await db.Ride.book({
        quoteId,
        riderId: rider.id,
        pickupNote,
        now,
        deadlineAt,
        ...desk,
      }));
    if (ride) {
      await bus.publish('ride', ride);
      return ride.id;
    }

    const bookedBefore = await db.Ride.findOne({ where: { quoteId, riderId: rider.id } });
    if (bookedBefore) return bookedBefore.id;
    throw bar ?? (await whyNotBooked(rider, quoteId, now));
  }

  /** `desk` is `{ actorId, linkOrigin }`: who took the call, and where the caller's links lead. */
  async function bookForCaller(desk, booking) {
    await callers.confirm(booking.quoteId);
    const quote = await db.Quote.findByPk(booking.quoteId);
    const rider = quote && (await db.User.findByPk(quote.riderId));
    if (rider?.role !== 'rider' || rider.deletionRequestedAt) throw new Refusal('not_found');
    return book(rider, booking, desk);
  }

  return { book, bookForCaller, whyBarred };
}
