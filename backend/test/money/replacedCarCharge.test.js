import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { deskPerTest } from '../../../test/support/desk.js';
import { refusal } from '../../../test/support/jestWorld.js';

const { world, ops, rideTo } = deskPerTest();
let rider, first, ride, firstReplies;

const correct = (how, body, headers) =>
  ops.post(`/ops/rides/${ride.id}/${how}`, { reason: 'Paid twice', ...body }, headers);
const isAlerted = async (user = ops) =>
  (await ok(user.get('/ops/alerts'))).alerts.some(
    ({ kind }) => kind === 'charged_after_replacement',
  );
const netByDriver = async () =>
  Object.fromEntries((await ops.read('day-close')).takings.map((row) => [row.driverId, row.net]));

beforeEach(async () => {
  [rider, first] = [await world.addRider(), await world.addDriver()];
  ride = await rideTo('in_progress', { rider, driver: first });
  await ok(ops.post(`/ops/rides/${ride.id}/assign`));
  world.clock.advance(MINUTE);
  const slip = { amount: ride.fare, ageMs: MINUTE };
  firstReplies = await Promise.all([1, 2].map(() => first.post(`/rides/${ride.id}/payment`, slip)));
});

test("a replaced car's charge counts once for its own terminal, and is refunded there", async () => {
  const second = await world.addDriver();
  await second.driveTo('completed');
  expect(await netByDriver()).toEqual({ [first.id]: ride.fare, [second.id]: ride.fare });
  expect((await ok(first.get('/driver/today'))).summary.cardTotal).toBe(ride.fare);

  const part = [{ driverId: first.id, amount: 1 }, { 'idempotency-key': randomUUID() }];
  await Promise.all([1, 2].map(() => ok(correct('refund', ...part))));
  expect(await isAlerted()).toBe(true);
  await Promise.all([1, 2].map(() => ok(correct('refund', { driverId: first.id }))));

  expect(await netByDriver()).toEqual({ [first.id]: '0.00', [second.id]: ride.fare });
  expect(await isAlerted()).toBe(false);
  expect(await rider.ride(ride.id)).toMatchObject({
    charge: { state: 'taken', net: ride.fare },
    creditNotes: [{ amount: '1.00' }, { kind: 'refund' }],
  });
  expect(await auditRides(world.sql)).toEqual([]);
});

test('its driver finds it under Today, with what became of it', async () => {
  const second = await world.addDriver();
  await second.driveTo('completed');
  await ok(correct('refund', { driverId: first.id, amount: 1 }));

  expect((await ok(first.get('/driver/today'))).replacedCarCharges).toMatchObject([
    { rideId: ride.id, charge: { at: ride.startedAt, charged: ride.fare, refunded: '1.00' } },
  ]);
  expect((await ok(second.get('/driver/today'))).replacedCarCharges).toEqual([]);
  world.clock.advance(DAY);
  expect((await ok(first.get('/driver/today'))).replacedCarCharges).toEqual([]);
});

test('its driver is told that it is recorded, also on a repeat, and no other driver is', async () => {
  const pay = (driver) => driver.post(`/rides/${ride.id}/payment`, { amount: ride.fare });
  for (const reply of [...firstReplies, await pay(first)]) {
    expect(reply).toMatchObject(refusal(404, 'not_found'));
    expect(reply.body.error.details).toEqual({ problem: 'charge_recorded' });
  }

  await ok(rider.post(`/rides/${ride.id}/cancel`));
  const toStranger = await pay(await world.addDriver());
  expect(toStranger).toMatchObject(refusal(404, 'not_found'));
  expect(toStranger.body.error.details).toBeUndefined();
  expect(await netByDriver()).toEqual({ [first.id]: ride.fare });
});

describe.each([
  ['was cancelled', 'in_progress', () => ops.post(`/rides/${ride.id}/cancel`, { reason: 'Paid' })],
  ['had its payment reversed', 'completed', () => correct('reverse')],
])("when the next car's trip %s", (_, status, endUnpaid) => {
  const totals = async () => (await ops.read('day-close')).totals;

  beforeEach(async () => {
    await (await world.addDriver()).driveTo(status);
    await ok(endUnpaid());
  });

  test.each(['refund', 'reverse'])('the fare is unpaid only once ops %s it', async (how) => {
    expect(await totals()).toMatchObject({ net: ride.fare, unpaid: '0.00' });
    await ok(correct(how, { driverId: first.id }));
    expect(await totals()).toMatchObject({ net: '0.00', unpaid: ride.fare });
  });

  test("no unpaid fare holds the rider's erasure", async () => {
    await ok(rider.delete('/me'));
    expect((await ops.read('deletions')).deletions).toMatchObject([
      { heldFor: ['unresolved_charge'] },
    ]);
  });
});

test("the next car's late payment gets the ride's only receipt", async () => {
  const second = await world.addDriver();
  await second.driveTo('in_progress');
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'Paid' }));
  await correct('settle');
  await ok(second.post(`/rides/${ride.id}/payment`, { amount: ride.fare }));
  await ok(correct('settle'));

  expect((await rider.ride(ride.id)).receipt.number).toBe('TY-0000001');
  expect(await auditRides(world.sql)).toEqual([]);
});

test('the next driver is not shown it as their own', async () => {
  const second = await world.addDriver();
  await ok(rider.post(`/rides/${ride.id}/cancel`));

  expect((await second.ride(ride.id)).charge).toBeNull();
  expect((await rider.ride(ride.id)).charge.net).toBe(ride.fare);
});

describe('when no other car came', () => {
  beforeEach(() => world.advance(HOUR));

  test('the rider sees the charge, and its refund has a credit note', async () => {
    expect(await rider.ride(ride.id)).toMatchObject({
      status: 'no_driver',
      charge: { state: 'taken', at: ride.startedAt, net: ride.fare },
    });

    await ok(correct('refund', { driverId: first.id }));

    expect((await rider.ride(ride.id)).charge).toMatchObject({ state: 'refunded', net: '0.00' });
    await ok(rider.get(`/rides/${ride.id}/credit-note.pdf?number=CN-0000001`));
  });

  test('it cannot be settled, and a note keeps it with no receipt', async () => {
    expect(await correct('settle')).toMatchObject(refusal(409, 'step_not_allowed'));
    await ok(ops.post(`/ops/rides/${ride.id}/notes`, { text: 'Paid only once' }));

    expect(await isAlerted()).toBe(false);
    expect(await rider.ride(ride.id)).toMatchObject({ charge: { state: 'taken' }, receipt: null });
    expect(await netByDriver()).toEqual({ [first.id]: ride.fare });
  });

  test('a charge that the terminal never took is reversed', async () => {
    await Promise.all([1, 2].map(() => ok(correct('reverse', { driverId: first.id }))));

    expect((await ops.read('day-close')).totals).toMatchObject({ charges: 0, net: '0.00' });
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test("the alert stays, and holds the rider's erasure", async () => {
    await ok(rider.delete('/me'));
    await world.advance(10 * DAY);

    const manager = await world.addOps();
    expect(await isAlerted(manager)).toBe(true);
    expect((await ok(manager.get('/ops/deletions'))).deletions).toMatchObject([
      { heldFor: ['unresolved_charge'] },
    ]);
  });
});
