import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { SIGNED_OUT_CLOSE_CODE } from '@tyari/common/socketClient.js';
import sharp from 'sharp';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { dumpTables } from '../../../test/support/tables.js';

const PHONE = '+5977412345';
const HOME = { lat: 5.831357, lng: -55.152468, label: 'Zwaluwstraat 12' };
const CLINIC = { lat: 5.821975, lng: -55.183864, label: 'Discreet Clinic' };

const world = worldPerTest({ now: '2027-03-01T10:00:00-03:00' });
let ops;

beforeEach(async () => {
  ops = await world.addOps();
});

async function signIn() {
  await ok(world.stranger.post('/auth/code', { phone: PHONE }));
  return ok(world.stranger.post('/auth/verify', { phone: PHONE, code: world.sms.lastCode(PHONE) }));
}

async function tracesAmong(secrets) {
  const everything = Object.values(await dumpTables(world)).join(' ');
  // PostgreSQL doubles a backslash when it prints a row.
  return secrets.filter((secret) => everything.includes(String(secret).replaceAll('\\', '\\\\')));
}

const dayTotals = async () =>
  (await ok((await world.addOps()).get('/ops/day-close?from=2027-03-01'))).totals;

test('a rider who used everything leaves no trace, while receipts and totals stay', async () => {
  const rider = await world.addRider({ phone: PHONE, firstName: 'Xiomara' });
  const driver = await world.addDriver();
  const trip = { pickup: HOME, dropoff: CLINIC, pickupNote: 'Purple gate' };
  await signIn();
  await rider.allowPushes('her-push-token');
  await ok(rider.post('/me/places', { kind: 'other', name: 'Therapist', place: CLINIC }));
  await rider.quote(trip);
  const paid = await rider.book(trip);
  await ok(rider.post(`/rides/${paid.id}/share`));
  const { receipt } = await driver.driveTo('completed');
  await ok(rider.post(`/rides/${paid.id}/rating`, { stars: 2, feedback: 'Left my crutches' }));
  await ok(ops.patch(`/ops/feedback/${paid.id}`, { handled: true }));
  await ok(rider.post(`/rides/${(await rider.book(trip)).id}/cancel`, { reason: 'Feeling ill' }));
  await ok(ops.post(`/rides/${(await rider.book(trip)).id}/cancel`, { reason: 'Xiomara phoned' }));

  const secrets = [
    ...['7412345', 'Xiomara', 'her-push-token', 'Therapist', 'Purple', 'crutches', 'Feeling ill'],
    ...[HOME, CLINIC].flatMap(Object.values),
    paid.routeGeometry,
  ];
  const totals = await dayTotals();
  expect(await tracesAmong(secrets)).toEqual(secrets);

  await ok(rider.delete('/me'));
  await world.advance(HOUR);

  expect(await tracesAmong(secrets)).toEqual([]);
  expect(await ops.ride(paid.id)).toMatchObject({
    receipt,
    distanceKm: paid.distanceKm,
    rating: { stars: 2 },
  });
  expect((await ops.get(`/rides/${paid.id}/receipt.pdf`)).status).toBe(200);
  expect(await dayTotals()).toEqual(totals);
});

test.each([
  ['when ops release the record', (id) => ok(ops.post(`/ops/deletions/${id}/release`))],
  ['in time for backups to expire by day 30', () => world.advance(22 * DAY - HOUR)],
])('a driver is erased, photo and ops log too, %s', async (_, erase) => {
  const rider = await world.addRider();
  const driver = await world.addDriver({ phone: PHONE, fullName: 'Quincy Zeefuik', at: HOME });
  const record = `/ops/drivers/${driver.id}`;
  const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await ok(
    ops.patch(record, {
      fullName: 'Quincy Uiterloo',
      workPhone: '855 9876',
      vettedOn: '2026-11-23',
    }),
  );
  await ok(ops.post(`${record}/photo`, photo, { 'content-type': 'image/png' }));
  await signIn();
  await driver.allowPushes('his-push-token');
  const paid = await rider.book();
  const { receipt } = await driver.driveTo('completed');
  await ok(
    rider.post(`/rides/${paid.id}/rating`, { stars: 5, feedback: 'Mr ZEEFUIK gave me 741-2345' }),
  );
  await rider.book();
  await ok(
    driver.post(`/rides/${(await driver.driveTo('en_route')).id}/cancel`, {
      reason: 'My migraine',
    }),
  );

  const secrets = [
    '7412345',
    '8559876',
    'Quincy',
    'Zeefuik',
    'Uiterloo',
    '2026-11-23',
    'his-push',
    'migraine',
    HOME.lat,
  ];
  const totals = await dayTotals();
  expect(await tracesAmong(secrets)).toEqual(secrets);

  await ok(driver.put('/driver/shift', { onShift: false }));
  await ok(driver.delete('/me'));
  await world.advance(HOUR);
  expect((await world.stranger.get(paid.driver.photoUrl)).status).toBe(200);
  await erase(driver.id);

  expect(await tracesAmong(secrets)).toEqual([]);
  expect((await world.stranger.get(paid.driver.photoUrl)).status).toBe(404);
  expect(await rider.ride(paid.id)).toMatchObject({
    receipt,
    driver: null,
    pickup: paid.pickup,
    rating: { feedback: 'Mr *** gave me ***' },
  });
  expect(await dayTotals()).toEqual(totals);
});

test('deletion waits for the ride, signs out everywhere, and frees the number for a new account', async () => {
  const [rider, driver] = await Promise.all([world.addRider({ phone: PHONE }), world.addDriver()]);
  const otherPhone = createApiClient(world.url, (await signIn()).token);
  const socket = await rider.openSocket();
  await rider.book();
  for (const status of ['assigned', 'en_route']) {
    await driver.driveTo(status);
    for (const user of [rider, driver])
      expect(await user.delete('/me')).toMatchObject(refusal(409, 'ride_in_progress'));
  }

  await driver.driveTo('completed');
  await ok(rider.delete('/me'));
  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect((await otherPhone.get('/me')).status).toBe(401);

  world.clock.advance(MINUTE);
  const { token, user } = await signIn();
  await world.advance(HOUR);
  expect(user.firstName).toBeNull();
  expect((await ok(createApiClient(world.url, token).get('/rides'))).rides).toEqual([]);
});

test('old codes, sessions, unused quotes and share links are swept', async () => {
  const rider = await world.addRider({ phone: PHONE });
  await signIn();
  await rider.quote();
  const { id, quoteId } = await rider.book();
  await ok(rider.post(`/rides/${id}/share`));

  await world.advance(181 * DAY);

  expect(await dumpTables(world)).toMatchObject({
    sign_in_codes: '',
    sessions: '',
    trip_shares: '',
  });
  expect(await world.sql('SELECT id FROM quotes')).toEqual([{ id: quoteId }]);
});
