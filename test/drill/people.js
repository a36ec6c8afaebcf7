import { setTimeout as sleep } from 'node:timers/promises';
import { CANCEL_LIMIT, FIX_EVERY_MS, HOUR, SECOND } from '@tyari/common/limits.js';
import { nextTripStatus } from '@tyari/common/rideStates.js';
import { HERMITAGE_MALL, TORARICA } from '../support/places.js';
import { pause } from './phone.js';

const SHARE_CANCELLED = 0.08;
const SHARE_DECLINED = 0.05;

export const TRIP = { pickup: TORARICA, dropoff: HERMITAGE_MALL };

/** Books one ride after another. `acknowledged.rides` gets each quote's ride as the server named it. */
export async function rideAllDay(phone, { takeTurn, acknowledged }) {
  // One more would make the next booking wait.
  let cancelsLeft = CANCEL_LIMIT.rides - 1;
  while (takeTurn()) {
    const { body } = await phone.call('post', '/quotes', TRIP);
    const quoteId = body.quote.id;
    const { id } = (await phone.call('post', '/rides', { quoteId })).body.ride;
    acknowledged.rides.set(quoteId, id);

    if (cancelsLeft > 0 && Math.random() < SHARE_CANCELLED) {
      cancelsLeft -= 1;
      await pause();
      await phone.callOnRide(id, 'post', '/cancel');
    }
    await phone.untilOver(id);
  }
}

/** Books one ride ahead after another. `bringForward` spares the drill the wait for its time. */
export async function reserveAllDay(phone, { takeTurn, acknowledged, bringForward }) {
  async function rideIdOf(reservationId) {
    const { reservations } = (await phone.call('get', '/reservations')).body;
    const { rideId } = reservations.find(({ id }) => id === reservationId);
    return rideId ?? sleep(SECOND).then(() => rideIdOf(reservationId));
  }

  while (takeTurn()) {
    const pickupAt = new Date(Date.now() + HOUR);
    const quoteId = (await phone.call('post', '/quotes', { ...TRIP, pickupAt })).body.quote.id;
    const { id } = (await phone.call('post', '/reservations', { quoteId })).body.reservation;
    acknowledged.reservations.add(id);
    await bringForward(id);

    const rideId = await rideIdOf(id);
    acknowledged.rides.set(quoteId, rideId);
    await phone.untilOver(rideId);
  }
}

/** Takes every ride to its end, for as long as the process lives. */
export async function driveAllDay(phone, { acknowledged }) {
  await phone.call('put', '/driver/shift', { onShift: true, ...TORARICA });
  setInterval(async () => {
    await phone.call('post', '/driver/location', TORARICA);
    // A car that is replaced with its rider aboard is put on a break.
    await phone.call('patch', '/driver/shift', { pause: null });
  }, FIX_EVERY_MS.onRide).unref();

  for (;;) {
    await phone.until(() => phone.openRides().length > 0);
    const [{ id, status, fare }] = phone.openRides();
    await pause();

    if (status === 'assigned' && Math.random() < SHARE_DECLINED) {
      await phone.callOnRide(id, 'post', '/decline');
    } else if (nextTripStatus(status)) {
      await phone.callOnRide(id, 'post', '/status', { status: nextTripStatus(status) });
    } else {
      const reply = await phone.callOnRide(id, 'post', '/payment', { amount: fare });
      if (reply.status === 200) acknowledged.payments.add(id);
    }
  }
}
