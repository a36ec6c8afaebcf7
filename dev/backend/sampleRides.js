import { formatTime } from '@tyari/common/format.js';
import { isInsideAreas, metresBetween } from '@tyari/common/geo.js';
import { DRIVER_SEARCH_MS, HOUR, MINUTE, NO_SHOW_AFTER_MS, SECOND } from '@tyari/common/limits.js';
import { NO_SHOW_REASON } from '@tyari/common/rideStates.js';
import { LANDMARKS } from '../../backend/data/landmarks.js';
import { SAMPLE_CALLERS } from './accounts.js';

export const SAMPLE_DAYS = 3;
const FEEDBACK_READ_AFTER_MS = 12 * HOUR;

const RATINGS = [
  { stars: 5, feedback: 'Quiet, clean and on time.' },
  null,
  { stars: 4, feedback: 'Vriendelijke chauffeur, lekker koele auto.' },
  { stars: 5 },
  null,
  { stars: 2, feedback: 'The car stopped on the wrong side of the road, in the rain.' },
  { stars: 5, feedback: 'Fijn dat je de prijs vooraf weet.' },
  null,
  { stars: 3, feedback: 'A longer wait than the app said.' },
];

const pick = (list, index) => list[index % list.length];

/** Plays out the last few days through the real services, by moving their clock. */
export async function driveSampleRides({ services, clock, until, ops, drivers, riders }) {
  const {
    bookings,
    callers,
    carReplacements,
    dispatch,
    feedback,
    payments,
    quotes,
    rideSteps,
    shifts,
  } = services;
  const areas = await services.areas.active();
  const places = LANDMARKS.filter((landmark) => isInsideAreas(landmark, areas)).map(
    ({ lat, lng, name }) => ({ lat, lng, label: name }),
  );
  const placesAround = (centre, least, most) =>
    places.filter(
      (place) => metresBetween(place, centre) > least && metresBetween(place, centre) < most,
    );
  const wait = clock.advance;

  async function playRide(number) {
    const caller = number % 10 === 4 && pick(SAMPLE_CALLERS, number);
    const rider = caller
      ? { id: await callers.findOrAdd(caller), role: 'rider' }
      : pick(riders, number);
    let driver = pick(drivers, number);
    const pickup = pick(places, number * 7);
    const dropoff = pick(placesAround(pickup, 1000, 8000), number * 11);
    const isEvery = (count) => number % count === count - 1;
    const hasCar = !isEvery(8);

    if (hasCar)
      await shifts.start(driver.id, pick(placesAround(pickup, 400, 2500), number) ?? dropoff);
    const quote = await quotes.create(rider.id, { pickup, dropoff });
    const rideId = await bookings.book(rider, { quoteId: quote.id }, caller && { actorId: ops.id });
    const by = (actor) => ({ rideId, actor });

    async function after(ms, status) {
      wait(ms);
      await rideSteps.advance(by(driver), { status });
    }

    async function changeCars() {
      const [first, second] = [driver, pick(drivers, number + 1)];
      wait(MINUTE);
      await shifts.start(first.id, pickup);
      await shifts.start(second.id, dropoff);
      await carReplacements.sendCar(by(ops), { driverId: second.id });
      driver = second;
      await after(12 * SECOND, 'en_route');
      await after(quote.tripSeconds * SECOND, 'arrived');
      await after(MINUTE, 'in_progress');
    }

    if (!hasCar) {
      wait(DRIVER_SEARCH_MS);
      return dispatch.serveWaitingRides();
    }
    await dispatch.serveWaitingRides();
    await after(12 * SECOND, 'en_route');
    if (isEvery(13)) return rideSteps.cancel(by(rider));
    await after(quote.pickupSeconds * pick([850, 1000, 1100, 1300, 950], number), 'arrived');
    if (isEvery(19)) {
      wait(NO_SHOW_AFTER_MS);
      return rideSteps.cancel(by(driver), { reason: NO_SHOW_REASON });
    }
    await after(MINUTE, 'in_progress');
    if (isEvery(23)) await changeCars();
    await after(quote.tripSeconds * SECOND, 'awaiting_payment');
    wait(40 * SECOND);
    if (isEvery(22)) {
      await payments.reportDeclinedCard(by(driver));
      await rideSteps.cancel(by(ops), { reason: 'Card declined twice' });
      if (!isEvery(44)) return;
    }
    await payments.confirm(by(driver), {
      amount: quote.total,
      approvalRef: String(1000 + number * 37),
    });
    const rating = !caller && !isEvery(22) && pick(RATINGS, number);
    if (!rating) return;
    await feedback.rate(by(rider), rating);
    if (until - clock.now() > FEEDBACK_READ_AFTER_MS) {
      await feedback.setHandled(ops, { id: rideId, handled: true });
    }
  }

  for (let number = 0; until - clock.now() > HOUR; wait(20 * MINUTE)) {
    if (formatTime(clock.now()) < '07:00') continue;
    await playRide(number++);
    for (const { id } of drivers) await shifts.end(id, { by: 'driver' });
  }
}
