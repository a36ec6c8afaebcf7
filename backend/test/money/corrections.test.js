import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { dumpTables } from '../../../test/support/tables.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
const WEDNESDAY = { from: '2027-03-10' };
let rider, driver, ride;

const correct = (how, body, headers) =>
  ops.post(`/ops/rides/${ride.id}/${how}`, body && { reason: 'Long detour', ...body }, headers);
const pay = (payer, more) => payer.post(`/rides/${ride.id}/payment`, { amount: '12.06', ...more });
const cancel = (reason) => ok(ops.post(`/rides/${ride.id}/cancel`, { reason }));
const totalsOf = async (days) => (await ops.read('day-close', days)).totals;
const driversDay = async () => (await ok(driver.get('/driver/today'))).summary;

beforeEach(async () => {
  // Every fare is $12.06.
  world.routeEngine.route = async (...points) => ({
    metres: 6400,
    seconds: 700,
    points: points.slice(0, 2),
  });
  [rider, driver] = [await world.addRider(), await world.addDriver()];
  ride = await rideTo('in_progress', { rider, driver });
});

async function expectSoundBooks() {
  expect(await auditRides(world.sql)).toEqual([]);
}

describe('on a completed ride', () => {
  beforeEach(() => driver.driveTo('completed'));

  test('each refund gets a credit note that the rider sees, and the receipt stays', async () => {
    const { receipt } = await rider.ride(ride.id);
    await ok(correct('refund', { amount: ' US$ 2,5' }));
    expect(await driversDay()).toMatchObject({ rides: 1, cardTotal: '9.56', refunded: '2.50' });
    await ok(correct('refund', {}));

    expect((await ok(rider.get('/rides'))).rides).toMatchObject([
      {
        receipt,
        charge: { state: 'refunded', charged: '12.06', refunded: '12.06', net: '0.00' },
        creditNotes: [
          { number: 'CN-0000001', kind: 'refund', amount: '2.50', reason: 'Long detour' },
          { number: 'CN-0000002', amount: '9.56', issuedAt: world.clock.now().toISOString() },
        ],
      },
    ]);
    expect(await totalsOf()).toMatchObject({ charged: '12.06', refunds: 2, net: '0.00' });
    await expectSoundBooks();
  });

  test('many refunds at once give back no more than was paid, and a repeat counts once', async () => {
    const key = { 'idempotency-key': randomUUID() };
    await Promise.all([1, 2].map(() => ok(correct('refund', { amount: '1.00' }, key))));
    const replies = await Promise.all(
      [1, 2, 3, 4].map((n) => correct('refund', { amount: 5, reason: `Detour ${n}` })),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
    expect((await correct('refund', { amount: '1.07' })).body.error).toMatchObject({
      code: 'refund_too_large',
      details: { left: '1.06' },
    });
    await expectSoundBooks();
  });

  test('of two people who record one slip at once, the second is told, and the first can retry', async () => {
    const keys = [1, 2].map(() => ({ 'idempotency-key': randomUUID() }));
    const send = (key) => correct('refund', { amount: '1.00', fromNet: '12.06' }, key);
    await Promise.all(keys.map(send));
    const retries = await Promise.all(keys.map(send));

    expect(retries.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 200 },
      refusal(409, 'payment_changed'),
    ]);
    expect((await totalsOf()).refunded).toBe('1.00');
  });

  test('a partial refund that is repeated with no key is refused, and names its credit note', async () => {
    const replies = await Promise.all([2, '2,00'].map((amount) => correct('refund', { amount })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    world.clock.advance(3 * HOUR);
    expect((await correct('refund', { amount: 2 })).body.error).toMatchObject({
      code: 'refund_repeated',
      message: expect.stringContaining('CN-0000001'),
    });
    expect((await totalsOf()).refunded).toBe('2.00');
  });

  test('a second refund like the first takes a key, or the time of its own slip', async () => {
    await ok(correct('refund', { amount: 2 }));
    await ok(correct('refund', { amount: 2 }, { 'idempotency-key': randomUUID() }));
    world.clock.advance(MINUTE);
    const slip = { amount: 2, slipAt: world.clock.now() };
    await ok(correct('refund', slip));

    expect(await correct('refund', slip)).toMatchObject(refusal(409, 'refund_repeated'));
    expect((await totalsOf()).refunded).toBe('6.00');
  });

  test('a refund needs a reason, and an amount in whole cents above zero', async () => {
    expect((await correct('refund')).body.error.details.field).toBe('reason');
    for (const amount of [0, '0,00', -1, 0.005, '1.005', '', 'all', 1e308]) {
      expect((await correct('refund', { amount })).body.error.details.problem).toBe(
        'not_an_amount',
      );
    }
  });

  test('a refund counts on the day of its slip', async () => {
    world.clock.advance(20 * HOUR);
    await ok(correct('refund', { amount: 1, slipAt: '2027-03-10T23:57:00-0300' }));
    await ok(correct('refund', { amount: 2 }));
    const early = await correct('refund', { amount: 1, slipAt: '2027-03-10T11:00:00-03:00' });

    expect(early.body.error.message).toContain('before the card was charged');
    expect([(await totalsOf(WEDNESDAY)).net, (await totalsOf()).net]).toEqual(['11.06', '-2.00']);
  });

  test('a reversal takes a mistake off its own day, and the fare can then be paid', async () => {
    world.clock.advance(20 * HOUR);
    await Promise.all([ok(correct('reverse', {})), ok(correct('reverse', {}))]);
    await ok(pay(driver));

    expect(await totalsOf(WEDNESDAY)).toMatchObject({ charges: 0, net: '0.00', unpaid: '12.06' });
    expect(await world.db.ledger.readOwedBy(rider.id)).toMatchObject([{ amount: '12.06' }]);
    expect(await correct('refund', {})).toMatchObject(refusal(409, 'step_not_allowed'));

    expect((await ok(pay(ops))).ride).toMatchObject({
      charge: { state: 'taken', net: '12.06' },
      receipt: { number: 'TY-0000002' },
      creditNotes: [{ kind: 'reversal', amount: '12.06' }],
    });
    expect(await totalsOf()).toMatchObject({ charges: 1, net: '12.06' });
    expect((await ops.read(`rides/${ride.id}`)).entries).toMatchObject([
      { kind: 'charge', state: 'reversed', receiptNumber: 'TY-0000001' },
      { kind: 'reversal', creditNoteNumber: 'CN-0000001' },
      { kind: 'charge', state: 'taken', receiptNumber: 'TY-0000002' },
    ]);
    await expectSoundBooks();
  });

  test('a wrong amount on the terminal counts as the slip shows it, in every total', async () => {
    await Promise.all([1, 2].map(() => ok(correct('slip-amount', { amount: '120.60' }))));
    await ok(correct('slip-amount', { amount: '21.06' }));
    await ok(correct('refund', { amount: '15.00' }));

    expect(await correct('slip-amount', { amount: 14 })).toMatchObject(
      refusal(409, 'already_refunded'),
    );
    expect(await correct('reverse', {})).toMatchObject(refusal(409, 'already_refunded'));
    expect(await totalsOf()).toMatchObject({ charges: 1, charged: '21.06', net: '6.06' });
    expect((await driversDay()).cardTotal).toBe('6.06');
    const rows = (await ops.read('day-close.csv')).toString().trim().split('\r\n').slice(1);
    expect(
      rows.map((row) => row.split(',')).map((cells) => [cells[4], cells[7], cells[8]]),
    ).toEqual([
      ['Card payment', '12.06', ''],
      ['Terminal charged more', '108.54', ''],
      ['Terminal charged less', '-99.54', ''],
      ['Refund', '', '15.00'],
    ]);
    await expectSoundBooks();
  });

  test('the database refuses to edit or remove an entry or a receipt', async () => {
    for (const edit of [
      'UPDATE ledger_entries SET amount = 1',
      'DELETE FROM ledger_entries',
      `UPDATE receipts SET issuer = '{}'`,
    ]) {
      await expect(world.sql(edit)).rejects.toThrow('never change');
    }
  });

  test('erasure takes the reasons and the name on the receipt, and leaves the money', async () => {
    await ok(correct('refund', { amount: 2, reason: 'Anjali got wet' }));
    await ok(rider.delete('/me'));
    await world.advance(HOUR);

    expect(JSON.stringify(await dumpTables(world))).not.toContain('Anjali');
    expect((await totalsOf()).net).toBe('10.06');
  });
});

describe('on a trip that was cancelled', () => {
  test('a waived fare is apart from a refused one, and is not owed', async () => {
    await cancel('Refused to pay');
    expect(await totalsOf()).toMatchObject({ unpaid: '12.06', waived: '0.00' });
    await Promise.all([ok(correct('waive', {})), ok(correct('waive', {}))]);

    expect(await totalsOf()).toMatchObject({ unpaid: '0.00', waivedRides: 1, waived: '12.06' });
    expect(await world.db.ledger.readOwedBy(rider.id)).toEqual([]);
    await expectSoundBooks();
  });

  test('a problem with the car waives the fare by itself', async () => {
    await cancel('car_problem');
    expect(await totalsOf()).toMatchObject({ unpaid: '0.00', waived: '12.06' });
  });

  test('the rider sees a charge, and what became of it', async () => {
    await cancel('Card declined');
    await ok(pay(driver));
    expect((await rider.ride(ride.id)).charge).toMatchObject({ state: 'unresolved', net: '12.06' });
    expect(await correct('waive', {})).toMatchObject(refusal(409, 'step_not_allowed'));

    await ok(correct('refund', { amount: '6.03' }));
    await ok(correct('settle'));
    expect((await rider.ride(ride.id)).charge).toMatchObject({ state: 'settled', net: '6.03' });
    await expectSoundBooks();
  });
});

test("a slip that ops put on the wrong ride and reversed does not shut out the driver's own", async () => {
  await ok(pay(ops, { approvalRef: '1111' }));
  await ok(correct('reverse', {}));

  expect((await ok(pay(driver))).ride.payment).toMatchObject({ state: 'taken', approvalRef: null });
  expect(await totalsOf()).toMatchObject({ charges: 1, net: '12.06', unpaid: '0.00' });
  await expectSoundBooks();
});

test('a slip of 23:57 stays on its day, though the driver ended the trip at 00:02', async () => {
  world.clock.advance(12 * HOUR + 2 * MINUTE);
  expect(await totalsOf(WEDNESDAY)).toMatchObject({ openRides: 1, awaitingPayment: 0 });
  await driver.driveTo('awaiting_payment');

  const problemWith = async (slip) => (await pay(ops, slip)).body.error.details;
  expect(await problemWith({ slipAt: '2027-03-11T00:03:00-03:00' })).toMatchObject({
    problem: 'slip_in_future',
  });
  expect(await problemWith({ ageMs: 13 * HOUR })).toMatchObject({ problem: 'slip_before_booking' });
  expect(await problemWith({ slipAt: '2027-03-10T23:57' })).toMatchObject({ field: 'slipAt' });

  const { payment } = (await ok(pay(ops, { ageMs: 5 * MINUTE }))).ride;
  expect(payment.confirmedAt).toBe('2027-03-11T02:57:00.000Z');
  expect(await totalsOf(WEDNESDAY)).toMatchObject({ net: '12.06', openRides: 0 });
});
