import { formatDayAndTime } from '@tyari/common/format.js';
import { HOUR } from '@tyari/common/limits.js';
import { locked, lockRecord } from '../../models/locks.js';

/** What the rider is told for each cause of a cancellation. The others are our own failure. */
const CANCEL_EVENTS = {
  rider: null,
  account_closed: null,
  ops: 'reservation_cancelled',
  blocked: 'reservation_cancelled',
};

/** How a reservation changes once it is locked, and how its rider hears of that. */
export function createReservationChangeService({ db, bus, clock, notifier }) {
  async function tellRider({ riderId, pickupAt, status }, event, transaction) {
    const { language } = await db.User.findByPk(riderId, { transaction });
    const facts = { time: formatDayAndTime(pickupAt, language) };
    // That no car is coming is worth hearing for as long as the rider may be waiting for one.
    const lifeMs = status === 'cancelled' ? Math.max(0, pickupAt - clock.now()) + HOUR : undefined;
    await notifier.send(
      { userId: riderId, event, channel: 'push_or_sms', facts, lifeMs },
      transaction,
    );
  }

  /** Saves `changes`, tells every server and, with an `event`, the rider. */
  async function save(reservation, { event, ...changes }, transaction) {
    await reservation.set(changes).save({ transaction });
    await bus.publish('reservation', { riderId: reservation.riderId }, transaction);
    if (event) await tellRider(reservation, event, transaction);
  }

  function cancel(reservation, cancelReason, transaction) {
    const { [cancelReason]: event = 'reservation_failed' } = CANCEL_EVENTS;
    return save(
      reservation,
      { status: 'cancelled', cancelReason, pickupNote: null, event },
      transaction,
    );
  }

  /** For a transaction that has locked the rider. */
  async function cancelAllOf(riderId, reason, transaction) {
    const where = { riderId, status: 'booked' };
    for (const reservation of await db.Reservation.findAll({ where, ...locked(transaction) })) {
      await cancel(reservation, reason, transaction);
    }
  }

  /** Runs `work(reservation, transaction)`. */
  const withLocked = ({ id, riderId }, work) =>
    db.transaction(async (transaction) => {
      await lockRecord(db.User, riderId, transaction);
      await work(await lockRecord(db.Reservation, id, transaction), transaction);
    });

  /** The same, unless it has ended or been moved since it was `seen`. */
  const ifStillBooked = (seen, work) =>
    withLocked(seen, async (reservation, transaction) => {
      const isAsSeen = reservation.status === 'booked' && +reservation.pickupAt === +seen.pickupAt;
      if (isAsSeen) await work(reservation, transaction);
    });

  return { save, cancel, cancelAllOf, withLocked, ifStillBooked };
}
