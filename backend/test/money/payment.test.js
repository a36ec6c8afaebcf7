import { MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest({ now: '2027-03-01T23:30:00-03:00' });
let rider, driver, ops, ride;

beforeEach(async () => {
  [rider, driver, ops] = await Promise.all([world.addRider(), world.addDriver(), world.addOps()]);
  const { route } = world.routeEngine;
  world.routeEngine.route = async (...ends) => ({ ...(await route(...ends)), metres: 2000 });
  ride = await rider.book();
});

const pay = (more, by = driver) =>
  by.post(`/rides/${ride.id}/payment`, { amount: '5.00', ...more });

describe('once the trip has ended', () => {
  beforeEach(() => driver.driveTo('awaiting_payment'));

  test('any number of confirmations make one payment and one itemised receipt', async () => {
    await Promise.all(Array.from({ length: 8 }, () => ok(pay({ approvalRef: '04 71' }))));
    const { ride: paid } = await ok(pay({ approvalRef: '9999' }));

    expect(await world.db.Payment.count()).toBe(1);
    expect(paid.payment).toMatchObject({
      approvalRef: '0471',
      method: 'card_in_car',
      state: 'taken',
    });
    expect(paid.receipt).toMatchObject({
      number: 'TY-0000001',
      total: '5.00',
      lines: [
        { label: 'Hailing fee', amount: '1.50' },
        { label: 'Distance charge', amount: '3.30' },
        { label: 'Minimum adjustment', amount: '0.20' },
      ],
    });
  });

  test('the amount must equal the fare, and the reference is 4 digits or nothing', async () => {
    expect(await pay({ amount: '5.01' })).toMatchObject(refusal(422, 'wrong_amount'));
    expect(await pay({ amount: '0.00' })).toMatchObject(refusal(422, 'wrong_amount'));
    for (const approvalRef of ['123', '12a4', '4111111111111111']) {
      expect(await pay({ approvalRef })).toMatchObject(refusal(400, 'invalid_input'));
    }
    expect(
      (await ok(pay({ amount: ' $5,0', approvalRef: '' }))).ride.payment.approvalRef,
    ).toBeNull();
  });

  test('the database itself refuses another amount or a changed fare', async () => {
    await ok(pay());
    await expect(world.sql('UPDATE payments SET amount = 4')).rejects.toThrow(/foreign key/);
    await expect(world.sql('UPDATE rides SET fare = 4')).rejects.toThrow(/foreign key/);
  });

  test('a card charged at 23:50 belongs to that day, though the phone reports it after midnight', async () => {
    world.clock.advance(50 * MINUTE);
    const { receipt } = (await ok(pay({ ageMs: 30 * MINUTE }))).ride;

    expect(receipt.paidAt).toBe('2027-03-02T02:50:00.000Z');
    expect(await ok(driver.get('/driver/today'))).toMatchObject({
      rides: [],
      summary: { cardTotal: '0.00' },
    });
    expect((await ok(driver.get('/driver/shift'))).shift.summary.cardTotal).toBe('5.00');
  });

  test('a declined card is noted, and another card still pays', async () => {
    const declined = await ok(driver.post(`/rides/${ride.id}/card-declined`));
    expect(declined.ride).toMatchObject({
      status: 'awaiting_payment',
      cardDeclinedAt: expect.any(String),
    });
    expect((await ok(pay())).ride.status).toBe('completed');
  });

  test('a payment that fails halfway leaves no gap in the receipt numbers', async () => {
    await world.sql('ALTER TABLE receipts ADD CONSTRAINT broken CHECK (false)');
    expect((await pay()).status).toBe(500);
    await world.sql('ALTER TABLE receipts DROP CONSTRAINT broken');
    expect((await ok(pay())).ride.receipt.number).toBe('TY-0000001');
  });

  test("the receipt prints as a PDF in the rider's language", async () => {
    const print = () => rider.get(`/rides/${ride.id}/receipt.pdf`);
    expect(await print()).toMatchObject(refusal(404, 'not_found'));
    await ok(pay());
    await ok(rider.patch('/me', { language: 'nl' }));

    const { body, headers } = await print();
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(body.toString('latin1')).toMatch(/^%PDF.*Bon TY-0000001/s);
  });
});

test('mid-trip the driver cannot confirm payment, but ops can record the slip of a dead phone', async () => {
  await driver.driveTo('in_progress');
  expect(await pay()).toMatchObject(refusal(409, 'step_not_allowed'));
  expect((await ok(pay({}, ops))).ride.status).toBe('completed');

  await ok(driver.post(`/rides/${ride.id}/status`, { status: 'awaiting_payment' }));
  await ok(pay());
  expect(await world.db.Payment.findAll({ raw: true })).toMatchObject([
    { confirmedByDriverId: driver.id, recordedByOpsId: ops.id },
  ]);
});

test('a card charged while the rider cancelled unseen is kept for ops', async () => {
  await driver.driveTo('en_route');
  await ok(rider.post(`/rides/${ride.id}/cancel`));

  const queuedStep = await driver.post(`/rides/${ride.id}/status`, { status: 'arrived' });
  expect(queuedStep).toMatchObject(refusal(409, 'ride_closed'));
  expect((await ok(pay())).ride).toMatchObject({
    status: 'cancelled',
    receipt: null,
    payment: { amount: '5.00', state: 'unresolved' },
  });
});
