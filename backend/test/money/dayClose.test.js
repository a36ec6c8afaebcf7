import { HOUR, MINUTE, PAGE_SIZE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let driver;

beforeEach(async () => {
  // Every fare is $12.06.
  world.routeEngine.route = async (from, to) => ({
    metres: 6400,
    seconds: 700,
    points: [from, to],
  });
  driver = await world.addDriver({ car: { plate: 'PA 1' } });
});

const WEDNESDAY = { from: '2027-03-10' };
const totalsOf = async (days) => (await ops.read('day-close', days)).totals;
const pay = (payer, { id }, more) =>
  ok(payer.post(`/rides/${id}/payment`, { amount: '12.06', ...more }));

async function cancelledOnTheTrip() {
  const ride = await rideTo('awaiting_payment', { driver });
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'Card declined' }));
  return ride;
}

test('takings are added up by driver and car, with unpaid rides apart', async () => {
  await rideTo('completed', { driver });
  await pay(ops, await rideTo('in_progress', { driver }), { approvalRef: '0042' });
  await cancelledOnTheTrip();
  const beforePickup = await rideTo('arrived', { driver });
  await ok(ops.post(`/rides/${beforePickup.id}/cancel`, { reason: 'No one there' }));

  const { vehicle } = await ok(
    ops.post('/ops/vehicles', { model: 'Leaf', plate: 'PB 2', colour: 'Red' }),
  );
  await ok(ops.post(`/ops/drivers/${driver.id}/end-shift`));
  await ok(ops.patch(`/ops/drivers/${driver.id}`, { vehicleId: vehicle.id }));
  await rideTo('completed', { driver });
  await rideTo('awaiting_payment', { driver });

  expect(await ops.read('day-close')).toMatchObject({
    totals: { charges: 3, net: '36.18', unpaidRides: 1, unpaid: '12.06', awaitingPayment: 1 },
    takings: [
      { driverName: 'Ravi Kensmil', plate: 'PA 1', charges: 2, net: '24.12', unpaid: '12.06' },
      { driverName: 'Ravi Kensmil', plate: 'PB 2', charges: 1, net: '12.06', unpaid: '0.00' },
    ],
  });
  expect((await ops.read('day-close/entries', { kind: 'unpaid' })).entries).toHaveLength(1);
  expect((await ops.read('day-close/entries', { driverId: ops.id })).entries).toEqual([]);
});

test('a card charged at 23:50 belongs to that day, though it is confirmed after midnight', async () => {
  const ride = await rideTo('awaiting_payment', { driver });
  world.clock.advance(12 * HOUR + 10 * MINUTE);
  await pay(driver, ride, { ageMs: 20 * MINUTE });

  expect((await totalsOf(WEDNESDAY)).net).toBe('12.06');
  expect(await ops.read('day-close')).toMatchObject({
    from: '2027-03-11',
    totals: { net: '0.00' },
  });
});

describe('a card charged on a cancelled ride', () => {
  let ride;
  const resolve = (how) => ops.post(`/ops/rides/${ride.id}/${how}`);

  beforeEach(async () => {
    ride = await cancelledOnTheTrip();
    await pay(driver, ride);
  });

  test('stays in the takings when it is settled, and a refund then needs a reason', async () => {
    expect(await totalsOf()).toMatchObject({ net: '12.06', unresolved: 1, unpaidRides: 0 });

    expect((await ok(resolve('settle'))).ride.payment.state).toBe('settled');
    expect(await resolve('refund')).toMatchObject(refusal(409, 'step_not_allowed'));
    expect(await totalsOf()).toMatchObject({ net: '12.06', unresolved: 0 });
  });

  test('comes off the day of its refund, once, and leaves a closed day as it was', async () => {
    world.clock.advance(20 * HOUR);
    await Promise.all([ok(resolve('refund')), ok(resolve('refund'))]);

    expect(await totalsOf(WEDNESDAY)).toMatchObject({ net: '12.06', refunds: 0 });
    expect(await totalsOf()).toMatchObject({ net: '-12.06', refunds: 1 });
    expect((await totalsOf({ ...WEDNESDAY, to: '2027-03-11' })).net).toBe('0.00');
    expect(await ops.actionsLogged()).toEqual(['ride.cancel', 'ride.refund']);
  });
});

test('the CSV keeps a name such as =1+1 and a reference such as 0042 as text', async () => {
  await ok(ops.patch(`/ops/drivers/${driver.id}`, { fullName: '=1+1, "André"' }));
  const ride = await rideTo('awaiting_payment', { driver });
  await pay(driver, ride, { approvalRef: '0042' });

  const { body, headers } = await ops.get('/ops/day-close.csv?from=2027-03-09&to=2027-03-10');

  expect(headers.get('content-disposition')).toContain(
    'tyari-takings-2027-03-09-to-2027-03-10.csv',
  );
  expect(body.toString().split('\r\n')).toEqual([
    '\ufeffDate,Time,Driver,Plate,Entry,Receipt,Approval reference,Charged (USD),Refunded (USD),Unpaid (USD),Ride',
    `2027-03-10,12:00,"'=1+1, ""André""",PA 1,Card payment,TY-0000001,#0042,12.06,,,${ride.id}`,
    '',
  ]);
});

test('the totals and the CSV hold every entry, beyond the first page', async () => {
  const rider = await world.addRider();
  for (let count = 0; count <= PAGE_SIZE; count++)
    await pay(ops, await rideTo('en_route', { rider, driver }));

  const entries = await ops.readAll('day-close/entries', 'entries');
  const csv = (await ops.read('day-close.csv')).toString();

  expect(entries).toHaveLength(PAGE_SIZE + 1);
  expect(csv.match(/TY-\d+/g)).toEqual(entries.map((entry) => entry.receiptNumber));
  expect((await totalsOf()).net).toBe('253.26');
});

test('a day with nothing gives just the header, and a range past the limit is refused', async () => {
  expect((await ops.read('day-close.csv')).toString()).toMatch(/^\ufeffDate,.*Ride\r\n$/);
  expect((await ops.get('/ops/day-close?from=2027-01-01&to=2027-03-03')).status).toBe(200);
  expect(
    (await ops.get('/ops/day-close.csv?from=2027-01-01&to=2027-03-04')).body.error.message,
  ).toContain('at most 62 days');
});
