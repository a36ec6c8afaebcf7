import { BOOK_AHEAD, bookableRange } from '@tyari/common/reservations.js';
import { Refusal } from '../../utils/refusal.js';
import {
  overlapFinder,
  hasSlot,
  nearestTimes,
  overlapping,
  rosterOf,
  takenSpanOf,
} from './coverage.js';

/** Which times can be promised. */
export function createAvailabilityService({ db, clock }) {
  function checkRange(pickupAt) {
    const { earliest, latest } = bookableRange(clock.now());
    if (pickupAt < earliest || pickupAt > latest)
      throw new Refusal('time_out_of_range', BOOK_AHEAD);
  }

  /**
   * Refuses `{ riderId, pickupAt, tripSeconds }` unless the roster has a slot for it. `id` names the
   * reservation that it would replace. Gives how many others are `held` by the rider, and whether it
   * `clashes` with one of them.
   */
  async function checkSlot({ id, riderId, pickupAt, tripSeconds }, transaction) {
    const now = clock.now();
    const rosteredFor = rosterOf(await db.Reservation.readAbleDrivers(now, transaction), now);
    const pairs = await db.SeparatedPair.findAll({ where: { riderId }, transaction });
    const others = (await db.Reservation.readTakenSlots(transaction)).filter(
      (other) => other.id !== id,
    );
    const takenDuring = overlapFinder(others.map(takenSpanOf));
    const own = others.filter((other) => other.riderId === riderId);
    const held = own.filter(({ status }) => status === 'booked').length;

    const barredDriverIds = pairs.map(({ driverId }) => driverId);
    const spanAt = (time) => takenSpanOf({ pickupAt: time, tripSeconds, barredDriverIds });
    const clashesAt = (time) => overlapping(own.map(takenSpanOf), spanAt(time)).length > 0;
    const works = (time) => !clashesAt(time) && hasSlot(spanAt(time), { takenDuring, rosteredFor });

    // A clash with the rider's own is the clearer refusal, and they get it on confirming.
    const clashes = clashesAt(pickupAt);
    if (clashes || works(pickupAt)) return { held, clashes };
    throw new Refusal('time_unavailable', { nearestTimes: nearestTimes(pickupAt, now, works) });
  }

  return { checkRange, checkSlot };
}
