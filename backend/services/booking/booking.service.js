import { DRIVER_SEARCH_MS, MINUTE } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';

export function createBookingService({ db, bus, clock, quotes, callers }) {
  /** The desk has the rider on the line, so it may book through a wait, though not through a block. */
  async function whyBarred(rider, { isAtDesk }, transaction) {
    const now = clock.now();
    const { blockedAt, waitsUntil } = await db.riders.readStanding(rider.id, now, transaction);
    if (blockedAt) return new Refusal('rider_blocked', isAtDesk ? { problem: 'desk' } : undefined);
    if (!waitsUntil || isAtDesk) return null;
    const retryAfterMinutes = Math.ceil((waitsUntil - now) / MINUTE);
    return new Refusal('too_many_cancellations', { retryAfterMinutes });
  }

  async function whyNotBooked(riderId, quoteId, now, transaction) {
    const quote = await db.Quote.findOne({ where: { id: quoteId, riderId }, transaction });
    if (!quote) return new Refusal('not_found');
    if (quote.pickupAt) return new Refusal('wrong_quote');
    const isRiding =
      quote.expiresAt > now ||
      (await db.Ride.count({ where: { riderId, isOpen: true }, transaction })) > 0;
    return new Refusal(isRiding ? 'ride_in_progress' : 'quote_expired');
  }

  /** Gives the id of the quote's ride, whether this call or an earlier one booked it. */
  async function addRide(rider, { quoteId, pickupNote }, desk, transaction) {
    const now = clock.now();
    const riderId = rider.id;
    const deadlineAt = later(now, DRIVER_SEARCH_MS);
    const bar = await whyBarred(rider, { isAtDesk: Boolean(desk) }, transaction);
    const booking = { quoteId, riderId, pickupNote, now, deadlineAt, ...desk };
    const ride = !bar && (await db.Ride.book(booking, transaction));
    if (ride) {
      await bus.publish('ride', ride, transaction);
      return ride.id;
    }

    const bookedBefore = await db.Ride.findOne({ where: { quoteId, riderId }, transaction });
    if (bookedBefore) return bookedBefore.id;
    throw bar ?? (await whyNotBooked(riderId, quoteId, now, transaction));
  }

  /**
   * Runs `confirm`. If that finds the quote expired, its refusal gets a fresh one for the same person.
   * That is made here, after any transaction, since nothing may route while it holds a lock.
   */
  async function renewingExpired(quoteId, confirm) {
    try {
      return await confirm();
    } catch (error) {
      if (error.code !== 'quote_expired') throw error;
      const { riderId, pickup, dropoff, pickupAt } = await db.Quote.findByPk(quoteId);
      const trip = { pickup, dropoff, pickupAt };
      const caller = await db.callers.readQuoted(quoteId);
      const quoting = caller ? callers.quote({ ...caller, ...trip }) : quotes.create(riderId, trip);
      throw new Refusal('quote_expired', undefined, { quote: await quoting });
    }
  }

  const book = (rider, booking) => renewingExpired(booking.quoteId, () => addRide(rider, booking));

  const addCallersRide = (desk, booking) =>
    db.transaction(async (transaction) => {
      await callers.confirm(booking.quoteId, transaction);
      const quote = await db.Quote.findByPk(booking.quoteId, { transaction });
      const rider = quote && (await db.User.findByPk(quote.riderId, { transaction }));
      if (rider?.role !== 'rider' || rider.deletionRequestedAt) throw new Refusal('not_found');
      return addRide(rider, booking, desk, transaction);
    });

  /** `desk` is `{ actorId, linkOrigin }`: who took the call, and where the caller's links lead. */
  const bookForCaller = (desk, booking) =>
    renewingExpired(booking.quoteId, () => addCallersRide(desk, booking));

  return { book, bookForCaller, whyBarred, renewingExpired };
}
