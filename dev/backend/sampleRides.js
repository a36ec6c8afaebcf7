import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { isInsideAreas, metresBetween } from '@tyari/common/geo.js';
import {
  DRIVER_SEARCH_MS,
  DRIVER_SILENT_AFTER_MS,
  HOUR,
  MINUTE,
  NO_SHOW_AFTER_MS,
  SECOND,
} from '@tyari/common/limits.js';
import { NO_SHOW_REASON } from '@tyari/common/rideStates.js';
import { LANDMARKS } from '../../backend/data/landmarks.js';
import { sampleDrive } from './sampleDrive.js';
import { createSampleRoster } from './sampleShifts.js';
import { SAMPLE_CALLERS } from './accounts.js';

export const SAMPLE_DAYS = 3;
const BETWEEN_RIDES_MS = 20 * MINUTE;
const PAUSES = [null, null, 'break', null, null, 'charging', 'break'];
const DEALT_WITH_AFTER_MS = 12 * HOUR;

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
    alarmResponses,
    alarms,
    bookings,
    callers,
    carReplacements,
    corrections,
    dispatch,
    feedback,
    payments,
    quotes,
    rideMessages,
    rideSteps,
    roads,
    shifts,
    trackAlerts,
    tracks,
  } = services;
  const areas = await services.areas.active();
  const places = LANDMARKS.filter((landmark) => isInsideAreas(landmark, areas)).map(
    ({ lat, lng, name }) => ({ lat, lng, label: name }),
  );
  const placesAround = (centre, least, most) =>
    places.filter(
      (place) => metresBetween(place, centre) > least && metresBetween(place, centre) < most,
    );
  let pace = 1;
  const wait = (ms) => clock.advance(Math.floor(ms * pace));

  async function playRide(number, working) {
    const caller = number % 10 === 4 && pick(SAMPLE_CALLERS, number);
    let driver = pick(working, number);
    const pickup = pick(places, number * 7);
    const dropoff = pick(placesAround(pickup, 1000, 8000), number * 11);
    const isEvery = (count) => number % count === count - 1;
    const hasCar = !isEvery(8);

    const start = pick(placesAround(pickup, 400, 2500), number) ?? dropoff;
    const detour = isEvery(11)
      ? placesAround(pickup, 5000, Infinity)
          .filter((place) => metresBetween(place, dropoff) > 5000)
          .slice(0, 1)
      : [];

    if (hasCar) await shifts.start(driver.id, start);
    const quote = await (caller
      ? callers.quote({ ...caller, pickup, dropoff })
      : quotes.create(pick(riders, number).id, { pickup, dropoff }));
    const rider = { id: quote.riderId, role: 'rider' };
    const rideId = await (caller
      ? bookings.bookForCaller({ actorId: ops.id }, { quoteId: quote.id })
      : bookings.book(rider, { quoteId: quote.id }));
    const by = (actor) => ({ rideId, actor });

    async function after(ms, status, position) {
      wait(ms);
      await rideSteps.advance({ ...by(driver), position }, { status });
    }

    async function changeCars() {
      const [first, second] = [driver, pick(working, number + 1)];
      wait(MINUTE);
      await shifts.start(first.id, pickup);
      await shifts.start(second.id, dropoff);
      await carReplacements.sendCar(by(ops), { driverId: second.id });
      // Losing the ride pauses its first driver.
      await shifts.update(first.id, { pause: null });
      driver = second;
      await after(12 * SECOND, 'en_route');
      await driveUntil('arrived', [dropoff, pickup]);
      await after(MINUTE, 'in_progress', pickup);
    }

    async function driveUntil(status, stops, slowdown) {
      const fixes = await sampleDrive({ roads, clock, wait }, stops, slowdown);
      // The phone had no position for a while.
      if (isEvery(3)) fixes.splice(fixes.length / 3, fixes.length / 5);
      await tracks.addLateFixes(driver, { id: rideId, fixes });
      await after(0, status);
    }

    async function correctPayment() {
      if (isEvery(15)) {
        await corrections.refund(by(ops), { amount: '2.50', reason: 'The car came late' });
      } else if (isEvery(37)) {
        await corrections.noteSlipAmount(by(ops), { amount: '4.00', reason: 'Mistyped' });
      } else if (isEvery(29)) {
        await corrections.reverse(by(ops), { reason: 'The slip says declined' });
        await payments.confirm(by(ops), { amount: quote.total });
      }
    }

    if (!hasCar) {
      wait(DRIVER_SEARCH_MS);
      return dispatch.serveWaitingRides();
    }
    await dispatch.serveWaitingRides();
    await after(12 * SECOND, 'en_route');
    if (isEvery(13)) return rideSteps.cancel(by(rider));
    await driveUntil('arrived', [start, pickup], pick([0.85, 1, 1.1, 1.2, 0.9], number));
    if (!caller && (isEvery(19) || isEvery(5))) {
      await rideMessages.send(by(driver), { code: 'cannot_find_you' });
    }
    if (isEvery(19)) {
      wait(NO_SHOW_AFTER_MS);
      return rideSteps.cancel(by(driver), { reason: NO_SHOW_REASON });
    }
    if (!caller && isEvery(5)) await rideMessages.send(by(rider), { code: 'coming_out' });
    await after(MINUTE, 'in_progress', pickup);
    if (isEvery(30)) {
      const id = await alarms.raise(rider, pickup);
      await alarmResponses.take(ops, { id });
      await alarmResponses.close(ops, { id, note: 'Called the rider, who pressed it by mistake.' });
    }
    if (isEvery(23)) await changeCars();
    await driveUntil('awaiting_payment', [pickup, ...detour, dropoff]);
    const isDealtWith = until - clock.now() > DEALT_WITH_AFTER_MS;
    for (const alert of isDealtWith ? await trackAlerts.listOf(rideId) : []) {
      await trackAlerts.markChecked(ops, alert);
    }
    wait(40 * SECOND);
    if (isEvery(22)) {
      await payments.reportDeclinedCard(by(driver));
      await rideSteps.cancel(by(ops), { reason: 'Card declined twice' });
      if (isEvery(66)) await corrections.waive(by(ops), { reason: 'Our terminal had no signal' });
      if (!isEvery(44)) return;
    }
    await payments.confirm(by(driver), {
      amount: quote.total,
      approvalRef: String(1000 + number * 37),
    });
    if (!isEvery(22)) await correctPayment();
    const rating = !caller && !isEvery(22) && pick(RATINGS, number);
    if (!rating) return;
    await feedback.rate(by(rider), rating);
    if (isDealtWith) {
      await feedback.setHandled(ops, { id: rideId, handled: true });
    }
  }

  const roster = await createSampleRoster({ services, clock, drivers, stand: places[0] });
  let number = 0;
  while (until - clock.now() > 2 * HOUR) {
    // So that Today and Day close have rides before the morning's shift too.
    const working = await roster.follow({ coversNight: until - clock.now() < 5 * HOUR });
    if (working.length > 0) {
      // Until every car is silent, so that the ride goes to the one that reports next.
      wait(2 * DRIVER_SILENT_AFTER_MS);
      await playRide(number++, working);
      await roster.pauseFor(pick(working, number), pick(PAUSES, number), BETWEEN_RIDES_MS);
    } else wait(BETWEEN_RIDES_MS);
  }

  // However young the day is, it gets one plain ride, sped up to fit.
  const working = await roster.follow({ coversNight: true });
  wait(Math.max(2 * DRIVER_SILENT_AFTER_MS, momentAt(localDay(until)) - clock.now()));
  pace = Math.min(1, (until - clock.now()) / HOUR);
  await playRide(0, working);
  await roster.endAll();
}
