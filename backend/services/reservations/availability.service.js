import { BOOK_AHEAD, bookableRange } from '@tyari/common/reservations.js';
import { Refusal } from '../../utils/refusal.js';
import { dutiesOf, hasPlace, nearestTimes, overlapping, withSpan } from './coverage.js';

/** Which times can be promised. */
export function createAvailabilityService({ db, clock }) {
  function checkRange(pickupAt) {
    const { earliest, latest } = bookableRange(clock.now());
    if (pickupAt < earliest || pickupAt > latest)
      throw new Refusal('time_out_of_range', BOOK_AHEAD);
  }

  /**
   * Refuses `{ riderId, pickupAt, tripSeconds }` unless the roster has a place for it. `id` names the
   * reservation that it would replace. Gives the rider's `own` others, and which of them it `clashes` with.
   */
  async function checkPlace(wanted, transaction) {
    const { id, riderId, pickupAt } = wanted;
    const now = clock.now();
    const duties = dutiesOf(await db.Reservation.readAbleDrivers(transaction), now);
    const pairs = await db.SeparatedPair.findAll({ where: { riderId }, transaction });
    const others = (await db.Reservation.readTakenPlaces(transaction))
      .filter((other) => other.id !== id)
      .map(withSpan);

    const barredDriverIds = pairs.map(({ driverId }) => driverId);
    const spanAt = (time) => withSpan({ ...wanted, barredDriverIds, pickupAt: time });
    const own = others.filter((other) => other.riderId === riderId);
    // A clash with the rider's own has a refusal of its own, when they confirm.
    const clashes = overlapping(own, spanAt(pickupAt));
    const taken = others.filter((other) => !clashes.includes(other));
    if (hasPlace(spanAt(pickupAt), { taken, duties })) return { own, clashes };

    const works = (time) =>
      overlapping(own, spanAt(time)).length === 0 &&
      hasPlace(spanAt(time), { taken: others, duties });
    throw new Refusal('time_unavailable', { nearestTimes: nearestTimes(pickupAt, now, works) });
  }

  return { checkRange, checkPlace };
}
