import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { deskPerTest } from '../../../test/support/desk.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { dumpTables } from '../../../test/support/tables.js';

const { world, ops, rideTo } = deskPerTest();
let rider, first, ride;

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
  await Promise.all([1, 2].map(() => first.post(`/rides/${ride.id}/payment`, slip)));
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

test('it cannot be settled on a ride that is open, or that was paid again', async () => {
  expect(await correct('settle')).toMatchObject(refusal(409, 'step_not_allowed'));
  await (await world.addDriver()).driveTo('completed');
  expect(await correct('settle')).toMatchObject(refusal(409, 'step_not_allowed'));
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
      charge: { at: ride.startedAt, net: ride.fare },
    });

    await ok(correct('refund', { driverId: first.id }));

    expect((await rider.ride(ride.id)).charge).toMatchObject({ state: 'refunded', net: '0.00' });
    await ok(rider.get(`/rides/${ride.id}/credit-note.pdf?number=CN-0000001`));
  });

  test('settling it gives the rider one receipt, and ends the alert', async () => {
    await Promise.all([1, 2].map(() => ok(correct('settle'))));

    const receipt = { number: 'TY-0000001', total: ride.fare, paidAt: ride.startedAt };
    expect((await ok(rider.get('/rides'))).rides).toMatchObject([{ receipt }]);
    expect(await world.db.Receipt.readToPrint({ rideId: ride.id, number: null })).toMatchObject({
      driverName: first.fullName,
      vehicle: { plate: first.vehicle.plate },
    });
    await ok(rider.get(`/rides/${ride.id}/receipt.pdf`));
    expect(await isAlerted()).toBe(false);
    expect(await netByDriver()).toEqual({ [first.id]: ride.fare });

    await ok(correct('reverse', { driverId: first.id }));
    expect((await rider.ride(ride.id)).creditNotes).toMatchObject([{ kind: 'reversal' }]);
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test('erasing its driver takes their name off that receipt', async () => {
    await ok(correct('settle'));
    await ok(ops.post(`/ops/drivers/${first.id}/deactivate`));
    await ok(ops.post(`/ops/deletions/${first.id}/release`));

    expect(JSON.stringify(await dumpTables(world))).not.toContain('Kensmil');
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
