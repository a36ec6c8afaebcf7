import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CANCEL_LIMIT } from '@tyari/common/limits.js';
import { isOpen, nextTripStatus } from '@tyari/common/rideStates.js';
import { HERMITAGE_MALL, TORARICA } from '../support/places.js';

const SHARE_CANCELLED = 0.08;
const SHARE_DECLINED = 0.05;
const CORRECTIONS = [
  ['refund', '2.50'],
  ['refund', '7.00'],
  ['slip-amount', '15.00'],
  ['reverse'],
  ['waive'],
];

const pause = () => sleep(Math.random() * 400);

/** Books one ride after another. `acknowledged.rides` gets each quote's ride as the server named it. */
export async function rideAllDay(phone, { takeTurn, acknowledged }) {
  // One more would make the next booking wait.
  let cancelsLeft = CANCEL_LIMIT.rides - 1;
  while (takeTurn()) {
    const { body } = await phone.call('post', '/quotes', {
      pickup: TORARICA,
      dropoff: HERMITAGE_MALL,
    });
    const quoteId = body.quote.id;
    const { id } = (await phone.call('post', '/rides', { quoteId })).body.ride;
    acknowledged.rides.set(quoteId, id);

    if (cancelsLeft > 0 && Math.random() < SHARE_CANCELLED) {
      cancelsLeft -= 1;
      await pause();
      await phone.callOnRide(id, 'post', '/cancel');
    }
    await phone.until(() => !isOpen(phone.rides.get(id).status));
  }
}

/**
 * Corrects the newest payment, as another manager may be doing too. Each correction's reason is its
 * key, by which the audit finds it in the ledger.
 */
export async function correctAllDay(phone, { acknowledged, isOver }) {
  while (!isOver()) {
    await pause();
    const id = [...acknowledged.payments].at(-1);
    if (!id) continue;
    const [how, amount] = CORRECTIONS[randomInt(CORRECTIONS.length)];
    const reason = randomUUID();
    const headers = { 'idempotency-key': reason };
    const reply = await phone.call('post', `/ops/rides/${id}/${how}`, { amount, reason }, headers);
    if (how === 'refund' && reply.status === 200) acknowledged.refunds.add(reason);
  }
}

/** Takes every ride to its end, for as long as the process lives. */
export async function driveAllDay(phone, { acknowledged }) {
  await phone.call('put', '/driver/shift', { onShift: true, ...TORARICA });
  setInterval(() => phone.call('post', '/driver/location', TORARICA), 5000).unref();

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
