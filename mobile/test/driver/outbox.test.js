import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR, MINUTE } from '@tyari/common/limits.js';
import { selectActiveJob, selectEndedJob } from '../../src/store/driverJobs.js';
import {
  selectStorageLoaded,
  selectOutbox,
  selectStorageFailed,
} from '../../src/store/driverSlice.js';
import { pass, RIDE, startRig } from './driverRig.js';

async function payOffline() {
  const rig = await startRig({ rideStatus: 'awaiting_payment' });
  rig.server.reachable = false;
  rig.app.driver.trip.confirmPayment(RIDE.id, '4821');
  await pass();
  return rig;
}

async function driveOffline() {
  const rig = await startRig({ rideStatus: 'en_route' });
  rig.server.reachable = false;
  for (const status of ['arrived', 'in_progress', 'awaiting_payment']) {
    await rig.app.driver.trip.advance(RIDE.id, status);
  }
  return rig;
}

async function reconnect({ server }) {
  server.reachable = true;
  await pass(MINUTE);
}

test('a button tapped twice takes one step, or makes one payment', async () => {
  const { app, server } = await startRig({ rideStatus: 'in_progress' });
  const { advance, confirmPayment } = app.driver.trip;

  advance(RIDE.id, 'awaiting_payment');
  advance(RIDE.id, 'awaiting_payment');
  confirmPayment(RIDE.id, '');
  confirmPayment(RIDE.id, '');
  await pass(MINUTE);

  expect(server.sent('status')).toHaveLength(1);
  expect(server.sent('payment').map(({ body }) => body)).toEqual([{ amount: '12.06', ageMs: 0 }]);
});

test('a payment is not sent before it is saved', async () => {
  const { app, server } = await startRig({ rideStatus: 'awaiting_payment' });
  let finishWrite;
  AsyncStorage.setItem.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));

  app.driver.trip.confirmPayment(RIDE.id);
  await pass(MINUTE);
  expect(server.sent('payment')).toHaveLength(0);

  finishWrite();
  await pass();
  expect(server.sent('payment')).toHaveLength(1);
});

test('a restart with no signal does not ask again for a payment just sent', async () => {
  const rig = await startRig({ rideStatus: 'awaiting_payment' });
  rig.app.driver.trip.confirmPayment(RIDE.id);
  await pass();

  rig.server.reachable = false;
  await rig.restart();
  expect(rig.read(selectActiveJob)).toBeUndefined();
  expect(rig.read(selectEndedJob).status).toBe('completed');
});

test.each([
  [503, 'unavailable'],
  [429, 'too_many_requests'],
])('after a %i the payment is sent again under the same key', async (...refusal) => {
  const rig = await payOffline();
  rig.server.refusals.payment = refusal;
  await reconnect(rig);
  expect(rig.read(selectOutbox)[0].refusal).toBeUndefined();

  rig.server.refusals = {};
  await rig.restart();
  const keys = rig.server.sent('payment').map(({ key }) => key);
  expect(keys.length).toBeGreaterThan(1);
  expect([...new Set(keys)]).toEqual([expect.stringMatching(/^[\da-f-]{36}$/)]);
  expect(rig.read(selectOutbox)).toEqual([]);
});

test("a tap keeps its time though the phone's clock is reset while it waits", async () => {
  const rig = await payOffline();
  const tappedAt = rig.server.now();

  await pass(20 * MINUTE);
  rig.movePhoneClock(-3 * HOUR);
  await reconnect(rig);

  const [{ at, body }] = rig.server.sent('payment');
  expect(at - body.ageMs).toBeCloseTo(tappedAt, -1);
});

test('a payment outlives an expired session and another driver on the same phone', async () => {
  const rig = await payOffline();
  rig.server.refusals.payment = [401, 'signed_out'];
  await reconnect(rig);
  expect(rig.app.session.user()).toBeNull();
  Object.assign(rig.server, { refusals: {}, calls: [] });

  await rig.signIn('sita');
  await pass(MINUTE);
  expect(rig.read(selectOutbox)).toEqual([]);
  expect(rig.read(selectEndedJob)).toBeUndefined();
  await rig.app.account.signOut();

  await rig.restart();
  await rig.signIn('ravi');
  expect(rig.server.sent('payment')).toMatchObject([
    { token: 'ravi', body: { approvalRef: '4821' } },
  ]);

  await rig.app.account.signOut();
  await pass(MINUTE);
  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/ravi|sita/);
});

describe('a ride cancelled while it was driven with no signal', () => {
  function cancel({ server }) {
    server.moveRide({ status: 'cancelled', cancelledBy: 'rider' });
    server.refusals.status = [409, 'ride_closed'];
  }

  test('still gets its payment, past the refused steps', async () => {
    const rig = await driveOffline();
    rig.app.driver.trip.confirmPayment(RIDE.id);
    cancel(rig);
    await reconnect(rig);

    expect(rig.server.ride).toMatchObject({ status: 'cancelled', payment: { amount: '12.06' } });
    expect(rig.read(selectOutbox)).toEqual([]);
  });

  test('asks whether the card was charged, through a restart, and queues the answer', async () => {
    const rig = await driveOffline();
    cancel(rig);
    await reconnect(rig);

    rig.server.reachable = false;
    await rig.restart();
    expect(rig.read(selectActiveJob)).toMatchObject({ status: 'cancelled', ride: RIDE });

    rig.app.driver.trip.reportNotCharged(RIDE.id);
    rig.app.driver.trip.reportNotCharged(RIDE.id);
    await reconnect(rig);
    expect(rig.read(selectActiveJob)).toBeUndefined();
    expect(rig.server.sent('not-charged')).toHaveLength(1);
  });

  test('shows an offer that was made before the server knew of the trip, and then asks', async () => {
    const rig = await driveOffline();
    cancel(rig);
    await reconnect(rig);

    rig.server.moveRide({ id: 'ride-2', status: 'assigned' });
    await rig.restart();
    expect(rig.read(selectActiveJob).ride.id).toBe('ride-2');

    await rig.app.driver.trip.decline('ride-2');
    expect(rig.read(selectActiveJob)).toMatchObject({ status: 'cancelled', ride: RIDE });
  });
});

test('an outbox stored by version 1.0.0 is read and sent', async () => {
  const rig = await startRig();
  const { ride } = rig.server.moveRide({ ...RIDE, status: 'in_progress' });
  const tap = { rideId: RIDE.id, tappedAt: rig.server.now() - HOUR };
  await AsyncStorage.setItem(
    'tyari.logbook.ravi',
    JSON.stringify({
      rides: [ride],
      outbox: [
        { ...tap, id: 'key-1', call: 'status', body: { status: 'awaiting_payment' } },
        { ...tap, id: 'key-2', call: 'card-declined', body: {} },
        { ...tap, id: 'key-3', call: 'payment', body: { amount: '12.06', approvalRef: '4821' } },
      ],
      startedRideId: RIDE.id,
      finishedIds: ['ride-0'],
    }),
  );

  rig.server.reachable = false;
  await rig.restart();
  expect(rig.read(selectEndedJob)).toMatchObject({ paymentUnsent: true, ride: RIDE });

  rig.server.reachable = true;
  await rig.moveApp('active');
  expect(rig.server.calls.filter(({ key }) => key)).toMatchObject([
    { key: 'key-1', name: 'POST /rides/ride-1/status', body: { status: 'awaiting_payment' } },
    { key: 'key-2', name: 'POST /rides/ride-1/card-declined' },
    {
      key: 'key-3',
      name: 'POST /rides/ride-1/payment',
      body: { approvalRef: '4821', ageMs: HOUR },
    },
  ]);
  expect(rig.read(selectEndedJob).status).toBe('completed');
});

test('a charge that is recorded for a lost ride is done with, even if no more gets through', async () => {
  const rig = await driveOffline();
  rig.app.driver.trip.confirmPayment(RIDE.id, '4821');
  rig.server.refusals = {
    status: [404, 'not_found'],
    payment: [404, 'not_found', { problem: 'charge_recorded' }],
    current: [503, 'unavailable'],
  };
  await reconnect(rig);

  expect(rig.server.sent('payment')).toHaveLength(1);
  expect(rig.read(selectOutbox)).toEqual([]);
  expect(rig.read(selectActiveJob)).toBeUndefined();
});

test('a payment handed to dispatch is never asked for again', async () => {
  const rig = await payOffline();
  rig.server.refusals.payment = [409, 'step_not_allowed'];
  await reconnect(rig);

  rig.app.driver.trip.handOverPayment(rig.read(selectOutbox)[0]);
  await rig.app.session.end('expiry');
  await rig.restart();
  await rig.signIn('ravi');
  expect(rig.read(selectActiveJob)).toBeUndefined();
  expect(rig.read(selectEndedJob)).toMatchObject({ status: 'awaiting_payment', handedOver: true });

  rig.server.moveRide({ status: 'completed' });
  await rig.moveApp('active');
  expect(rig.read(selectEndedJob)).toMatchObject({ status: 'completed', handedOver: false });
});

test('a refused payment is kept, and does not hold up the next ride', async () => {
  const rig = await payOffline();
  rig.server.refusals = { payment: [404, 'not_found'], [RIDE.id]: [404, 'not_found'] };
  rig.server.moveRide({ id: 'ride-2', status: 'en_route' });
  await reconnect(rig);

  rig.app.driver.trip.advance('ride-2', 'arrived');
  await pass();
  expect(rig.server.ride.status).toBe('arrived');
  expect(rig.read(selectOutbox)).toMatchObject([{ rideId: RIDE.id, refusal: 'not_found' }]);
});

test('storage that fails to read is tried again, and never overwritten', async () => {
  const rig = await payOffline();
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key.includes('logbook') ? Promise.reject(new Error('Database is locked')) : read(key),
  );
  await rig.restart();
  await reconnect(rig);
  expect([rig.read(selectStorageLoaded), rig.read(selectStorageFailed)]).toEqual([false, true]);

  AsyncStorage.getItem.mockImplementation(read);
  await pass(MINUTE);
  expect(rig.server.sent('payment')).toHaveLength(1);
});

test('a full disk is reported to the driver, and the payment still goes', async () => {
  const rig = await driveOffline();
  await pass();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  rig.app.driver.trip.confirmPayment(RIDE.id);
  await pass();
  expect(rig.read(selectStorageFailed)).toBe(true);

  await reconnect(rig);
  expect(rig.server.ride.status).toBe('completed');
});
