import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tyari/common/limits.js';
import { mayTakeStep } from '@tyari/common/rideStates.js';
import { TRIP } from './people.js';
import { anyOf, pause } from './phone.js';

const CORRECTIONS = [
  ['refund', '2.50'],
  ['refund', '7.00'],
  ['slip-amount', '15.00'],
  ['reverse'],
  ['waive'],
];

/** Books for one caller after another, and follows each ride on the desk's socket. */
export async function answerCallsAllDay(phone, { callers, takeTurn, acknowledged }) {
  while (takeTurn()) {
    const caller = { phone: anyOf(callers), firstName: 'Caller' };
    const quoteId = (await phone.call('post', '/ops/quotes', { ...caller, ...TRIP })).body.quote.id;
    const { id } = (await phone.call('post', '/ops/rides', { quoteId })).body.ride;
    acknowledged.rides.set(quoteId, id);
    await phone.untilOver(id);
  }
}

/** Sends another car, to a ride with its rider aboard if there is one, and to no ride twice. */
export async function rescueAllDay(phone, { acknowledged, isOver }) {
  const tried = new Set();
  while (!isOver()) {
    await sleep(SECOND);
    const rides = phone
      .openRides()
      .filter(({ id, status }) => !tried.has(id) && mayTakeStep('driver', 'replace_car', status));
    const ride = rides.find(({ status }) => status === 'in_progress') ?? rides[0];
    if (!ride) continue;
    tried.add(ride.id);
    const [body, headers] = [{ fromDriverId: ride.driverId }, { 'idempotency-key': randomUUID() }];
    const reply = await phone.call('post', `/ops/rides/${ride.id}/assign`, body, headers);
    if (reply.status === 200) acknowledged.rescues.add(ride.id);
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
    const [how, amount] = anyOf(CORRECTIONS);
    const reason = randomUUID();
    const headers = { 'idempotency-key': reason };
    const reply = await phone.call('post', `/ops/rides/${id}/${how}`, { amount, reason }, headers);
    if (how === 'refund' && reply.status === 200) acknowledged.refunds.add(reason);
  }
}
