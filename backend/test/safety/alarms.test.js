import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, northOf, TORARICA } from '../../../test/support/places.js';
import { deskPerTest, NOON } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
const CAR = northOf(TORARICA, 600);
const MALL = { lat: HERMITAGE_MALL.lat, lng: HERMITAGE_MALL.lng };
let rider, driver;

beforeEach(async () => {
  driver = await world.addDriver({ at: CAR });
  rider = await world.addRider();
});

const press = async (who, body = {}, key) =>
  (await ok(who.post('/alarms', body, key && { 'idempotency-key': key }))).alarm.id;
const openAlarms = async () => (await ops.read('alerts')).alerts.filter(({ id }) => id);
const take = (id, as = ops) => ok(as.post(`/ops/alarms/${id}/take`));
const close = (id, note, as = ops) => as.post(`/ops/alarms/${id}/close`, { note });

test("a rider's alarm leads the alerts with both numbers, and the driver learns nothing", async () => {
  const ride = await rideTo('awaiting_payment', { rider, driver });
  await ok(driver.post(`/rides/${ride.id}/card-declined`));
  await world.settle();
  const before = await driver.ride();
  const bookkeeper = await world.addOps({ access: 'bookkeeper' });
  const [desk, ...others] = await Promise.all(
    [ops, driver, bookkeeper].map((who) => who.openSocket()),
  );

  await press(rider, MALL);
  await desk.next('alarm.changed');

  expect((await ops.read('alerts')).alerts).toMatchObject([
    {
      kind: 'alarm',
      role: 'rider',
      since: NOON,
      rideId: ride.id,
      riderPhone: rider.phone,
      driverPhone: driver.phone,
      plate: driver.vehicle.plate,
      position: { ...MALL, source: 'phone', label: expect.stringContaining('Hermitage') },
    },
    { kind: 'card_declined' },
  ]);
  for (const socket of others) expect(await socket.drain()).toEqual([]);
  expect(await driver.ride()).toEqual(before);
});

test.each([
  ['en_route', {}, { source: 'pickup', lat: TORARICA.lat }],
  ['in_progress', {}, { source: 'car', lat: CAR.lat }],
  ['in_progress', { lat: 0, lng: 0 }, { source: 'car', lat: CAR.lat }],
  ['in_progress', { lat: 5.8, lng: 999 }, { source: 'car', lat: CAR.lat }],
])('%s and with the position %j, an alarm is placed at %j', async (status, body, position) => {
  await rideTo(status, { rider, driver });
  await press(rider, body);
  expect(await openAlarms()).toMatchObject([{ position }]);
});

test('it needs a ride or a shift, unless the phone may not have heard of its end', async () => {
  expect(await rider.post('/alarms', { ageMs: 0 })).toMatchObject(refusal(409, 'not_on_ride'));
  await rideTo('completed', { rider, driver });
  await ok(driver.put('/driver/shift', { onShift: false }));
  expect(await rider.post('/alarms', {})).toMatchObject(refusal(409, 'not_on_ride'));
  expect(await driver.post('/alarms', {})).toMatchObject(refusal(409, 'not_on_shift'));

  await world.advance(2 * HOUR);
  expect(await driver.post('/alarms', { ageMs: 0 })).toMatchObject(refusal(409, 'not_on_shift'));
  await press(rider, { ageMs: 2 * HOUR });
  await press(driver, { ageMs: 2 * HOUR - MINUTE });
  expect(await openAlarms()).toMatchObject([
    { role: 'rider', since: NOON },
    { role: 'driver', position: null },
  ]);
});

test('a double press is one alarm, a retry changes nothing, and a new press sounds again', async () => {
  const [id, twin] = await Promise.all([press(driver), press(driver)]);
  expect(twin).toBe(id);

  const [key, nextKey] = [randomUUID(), randomUUID()];
  await press(driver, {}, key);
  await take(id);
  await press(driver, MALL, key);
  expect(await openAlarms()).toMatchObject([{ takenByName: 'Marlies', position: MALL }]);

  await press(driver, {}, nextKey);
  expect(await openAlarms()).toMatchObject([{ id, takenAt: null }]);
  await ok(close(id, 'Safe'));
  await press(driver, {}, nextKey);
  expect(await openAlarms()).toEqual([]);
});

test("a second press after the ride has ended keeps the ride's rider on the alarm", async () => {
  const ride = await rideTo('in_progress', { rider, driver });
  await press(driver);
  await driver.driveTo('completed');
  await press(driver);
  expect(await openAlarms()).toMatchObject([{ rideId: ride.id, riderPhone: rider.phone }]);
});

test('after a minute untaken, each working manager gets one text, in their language', async () => {
  const dutch = await world.addOps({ language: 'nl' });
  await world.addOps({ access: 'dispatcher' });
  await world.addOps({ deactivatedAt: NOON });
  const second = await world.addServer();
  const texts = [];
  world.sms.send = async (text) => void texts.push(text);
  await take(await press(await world.addDriver()));
  await press(driver, MALL);

  await world.advance(59 * SECOND);
  await press(driver, MALL);
  expect(texts).toEqual([]);
  world.clock.advance(SECOND);
  await Promise.all([world.advance(0), second.jobs.runOnce()]);
  await world.advance(10 * SECOND);
  await second.settle();

  const textsTo = ({ phone }) => texts.filter(({ to }) => to === phone).map(({ text }) => text);
  expect(texts).toHaveLength(2);
  expect(textsTo(ops)[0]).toMatch(
    /ALARM from a driver.*Ravi Kensmil, \+597.*PE \d+.*5\.\d{5}, -55/,
  );
  expect(textsTo(dutch)[0]).toMatch(/ALARM van een chauffeur/);
});

test('the first to take it has it, closing needs a note, and a second note is kept', async () => {
  const colleague = await world.addOps({ firstName: 'Dewi', access: 'dispatcher' });
  const ride = await rideTo('in_progress', { rider, driver });
  const id = await press(rider);
  await take(id, colleague);
  expect((await take(id)).alarm.takenByName).toBe('Dewi');

  expect(await close(id, ' ')).toMatchObject(refusal(400, 'invalid_input'));
  await Promise.all([ok(close(id, 'Police came')), ok(close(id, 'Police came'))]);
  await ok(close(id, 'Rider is home', colleague));

  expect(await openAlarms()).toEqual([]);
  expect((await ops.read(`rides/${ride.id}`)).alarms).toMatchObject([
    { closedByName: 'Marlies', note: 'Police came\nRider is home' },
  ]);
  expect(await ops.actionsLogged()).toEqual(['alarm.taken', 'alarm.closed', 'alarm.closed']);
});

test("a driver's safety concern alerts ops until it is closed, and texts no manager", async () => {
  const ride = await rideTo('en_route', { rider, driver });
  const cancel = () => ok(driver.post(`/rides/${ride.id}/cancel`, { reason: 'felt_unsafe' }));
  await Promise.all([cancel(), cancel()]);
  await world.advance(2 * MINUTE);

  const alerts = await openAlarms();
  expect(alerts).toMatchObject([{ kind: 'safety_concern', rideId: ride.id, driverId: driver.id }]);
  expect(world.sms.lastText(ops.phone)).toBeFalsy();
  await ok(close(alerts[0].id, 'Spoke to both'));
  expect(await openAlarms()).toEqual([]);
});

test('erasure takes the position and the note, from the log too', async () => {
  await rideTo('in_progress', { rider, driver });
  await ok(close(await press(rider, MALL), 'Anjali is safe'));
  await driver.driveTo('completed');
  await ok(rider.delete('/me'));
  await world.advance(HOUR);

  expect(await world.sql('SELECT position, note FROM alarms')).toEqual([
    { position: null, note: null },
  ]);
  expect(JSON.stringify(await world.sql('SELECT * FROM ops_log'))).not.toContain('Anjali');
});
