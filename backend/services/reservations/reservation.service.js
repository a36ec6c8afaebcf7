import { MOST_RESERVATIONS } from '@tyari/common/reservations.js';
import { lockRecord } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { reservationView } from '../../views/reservation.view.js';
import { isServed } from '../company/area.service.js';

const NOT_YET_TOLD = { remindedAt: null, doubtedSince: null, warnedAt: null };

/** What riders and the desk do with reservations. */
export function createReservationService({
  db,
  clock,
  areas,
  roads,
  opsLog,
  callers,
  bookings,
  availability,
  reservationChanges,
}) {
  const isAtDesk = (actor) => actor.role === 'ops';

  async function log(actor, action, { id, riderId, pickupAt }, transaction) {
    if (!isAtDesk(actor)) return;
    // Under the rider, so that their erasure empties the details.
    const { riderName: label } = await db.Reservation.read(id, transaction);
    const details = { label, changes: { pickupAt: { to: pickupAt } } };
    await opsLog.record(actor, `rider.${action}`, { id: riderId, details }, transaction);
  }

  async function takeSlot(wanted, transaction) {
    await db.Reservation.lockSlots(transaction);
    const { held, clashes } = await availability.checkSlot(wanted, transaction);
    if (clashes) throw new Refusal('reservations_overlap');
    if (held >= MOST_RESERVATIONS) {
      throw new Refusal('too_many_reservations', { most: MOST_RESERVATIONS });
    }
  }

  const add = (actor, { quoteId, pickupNote, linkOrigin }) =>
    db.transaction(async (transaction) => {
      if (isAtDesk(actor)) await callers.confirm(quoteId, transaction);
      const quote = await db.Quote.findByPk(quoteId, { transaction });
      if (!quote?.pickup || !(isAtDesk(actor) || actor.id === quote.riderId))
        throw new Refusal('not_found');
      const { riderId, pickupAt, tripSeconds } = quote;
      if (!pickupAt) throw new Refusal('wrong_quote', { problem: 'for_now' });

      // Holding the rider keeps a block, a deletion or a second tap from slipping in beside this.
      const rider = await lockRecord(db.User, riderId, transaction);
      const made = await db.Reservation.findOne({ where: { quoteId }, transaction });
      if (made) return made.id;
      if (rider.role !== 'rider' || rider.deletionRequestedAt) throw new Refusal('not_found');
      const bar = await bookings.whyBarred(rider, { isAtDesk: isAtDesk(actor) }, transaction);
      if (bar) throw bar;
      if (quote.expiresAt <= clock.now()) throw new Refusal('quote_expired');

      await takeSlot({ riderId, pickupAt, tripSeconds }, transaction);
      const reservation = db.Reservation.build({ quoteId, riderId, createdAt: clock.now() });
      const event = isAtDesk(actor) && 'reservation_confirmed';
      await reservationChanges.save(
        reservation,
        { pickupAt, pickupNote, linkOrigin, event },
        transaction,
      );
      await log(actor, 'reserved', reservation, transaction);
      return reservation.id;
    });

  /** Gives the id of the quote's reservation, whether this call or an earlier one made it. */
  const reserve = (actor, booking) =>
    bookings.renewingExpired(booking.quoteId, () => add(actor, booking));

  async function readRow(actor, id) {
    const row = await db.Reservation.read(id);
    if (!row || !(isAtDesk(actor) || actor.id === row.riderId)) throw new Refusal('not_found');
    return row;
  }

  function checkBooked({ status, rideId }) {
    if (status !== 'booked') throw new Refusal('reservation_closed', { problem: status, rideId });
  }

  /** The trip is timed for its new hour. The fare stays, and so does the old time if the new one is refused. */
  async function move(actor, { id, pickupAt }) {
    const row = await readRow(actor, id);
    if (!isServed(row, await areas.active())) throw new Refusal('outside_service_area');
    const trip = await roads.trip(row.pickup, row.dropoff, pickupAt);
    if (!trip) throw new Refusal('no_route');
    const tripSeconds = trip.seconds;
    await reservationChanges.withLocked(row, async (reservation, transaction) => {
      checkBooked(reservation);
      if (+reservation.pickupAt === +pickupAt) return;
      availability.checkRange(pickupAt);
      await takeSlot({ ...row, pickupAt, tripSeconds }, transaction);
      await db.Quote.update({ tripSeconds }, { where: { id: reservation.quoteId }, transaction });
      const event = isAtDesk(actor) && 'reservation_confirmed';
      await reservationChanges.save(reservation, { pickupAt, ...NOT_YET_TOLD, event }, transaction);
      await log(actor, 'reservation_moved', reservation, transaction);
    });
  }

  const cancel = async (actor, { id }) =>
    reservationChanges.withLocked(await readRow(actor, id), async (reservation, transaction) => {
      if (reservation.status === 'cancelled') return;
      checkBooked(reservation);
      await reservationChanges.cancel(reservation, actor.role, transaction);
      await log(actor, 'reservation_cancelled', reservation, transaction);
    });

  return {
    reserve,
    move,
    cancel,
    read: async (actor, id) => reservationView(await readRow(actor, id), actor.role),
    listOf: async ({ id }) =>
      (await db.Reservation.readOfRider(id)).map((row) => reservationView(row, 'rider')),
  };
}
