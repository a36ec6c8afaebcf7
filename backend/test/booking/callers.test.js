import { DAY, DRIVER_SEARCH_MS, HOUR, MINUTE, QUOTE_LIFE_MS } from '@tyari/common/limits.js';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { refusal, startWorld } from '../../../test/support/jestWorld.js';
import {
  ACROSS_THE_RIVER,
  HERMITAGE_MALL,
  northOf,
  TORARICA,
} from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';
import { readServerSettings } from '../../config/config.js';
import { deskPerTest } from '../../../test/support/desk.js';

const MOBILE = '+5977412345';
const HOTEL = '+597471500';
const TRIP = { phone: '741-2345', firstName: 'Xiomara', pickup: TORARICA, dropoff: HERMITAGE_MALL };

const { world, ops } = deskPerTest();

const askFare = (fields) => ops.post('/ops/quotes', { ...TRIP, ...fields });
const quote = async (fields) => (await ok(askFare(fields))).quote;
const confirm = ({ id }) => ops.post('/ops/rides', { quoteId: id, pickupNote: 'Purple gate' });
const lookUp = async (phone) => (await ops.read('callers', { phone })).caller;
const pathIn = (text) => text.split(world.url)[1];

async function book(fields) {
  const { ride } = await ok(confirm(await quote(fields)));
  await world.settle();
  return ride;
}

async function signIn() {
  await ok(world.stranger.post('/auth/code', { phone: MOBILE }));
  const login = { phone: MOBILE, code: world.sms.lastCode(MOBILE) };
  return createApiClient(world.url, (await ok(world.stranger.post('/auth/verify', login))).token);
}

test("a caller gets the app's fare and rules, one ride per quote, and the timeline names the desk", async () => {
  const quoted = await quote();
  expect(quoted.total).toBe((await (await world.addRider()).quote()).total);
  expect(await askFare({ dropoff: ACROSS_THE_RIVER })).toMatchObject(
    refusal(422, 'outside_service_area'),
  );

  const replies = await Promise.all([ok(confirm(quoted)), ok(confirm(quoted))]);
  const [{ ride }, { ride: repeat }] = replies;
  expect(repeat.id).toBe(ride.id);
  expect(ride).toMatchObject({
    fare: quoted.total,
    rider: { firstName: 'Xiomara', phone: MOBILE },
  });
  expect(await confirm(await quote())).toMatchObject(refusal(409, 'ride_in_progress'));
  expect((await ops.read(`rides/${ride.id}`)).events).toMatchObject([
    { step: 'book', actorRole: 'ops', actorName: 'Marlies' },
  ]);
  expect(await ops.actionsLogged()).toEqual(['ride.book']);
});

test('an expired quote books nothing, and gives a fresh one', async () => {
  const old = await quote();
  world.clock.advance(QUOTE_LIFE_MS);
  const reply = await confirm(old);
  expect(reply).toMatchObject(refusal(409, 'quote_expired'));
  expect((await ok(confirm(reply.body.quote))).ride.status).toBe('requested');
});

test.each([
  ['a number that does not exist', () => '12', refusal(400, 'invalid_phone')],
  ["a colleague's number", () => ops.phone, refusal(409, 'phone_is_staff')],
])('%s is refused', async (_, phone, expected) => {
  expect(await askFare({ phone: phone() })).toMatchObject(expected);
});

test('a rider with the app sees the ride there, keeps their name and language, and gets no text', async () => {
  const [rider, driver] = await Promise.all([world.addRider({ phone: MOBILE }), world.addDriver()]);
  const token = await rider.allowPushes();
  const { id } = await book({ language: 'nl' });
  expect((await rider.ride()).id).toBe(id);
  await driver.driveTo('completed');

  expect(await lookUp('0741 2345')).toMatchObject({
    hasApp: true,
    firstName: 'Anjali',
    language: 'en',
  });
  expect(world.pushes.eventsTo(token)).toEqual([
    'driver_en_route',
    'driver_arrived',
    'receipt_ready',
  ]);
  expect(world.pushes.sent.at(-1).lifeMs).toBe(5 * MINUTE);
  expect(world.sms.textsTo(MOBILE)).toEqual([]);
});

test('a caller who installs the app finds the ride in it', async () => {
  const { id } = await book();
  expect((await ok((await signIn()).get('/rides/current'))).ride.id).toBe(id);
  expect((await lookUp(MOBILE)).hasApp).toBe(true);
});

test.each([
  ['en', /is on its way/, /has arrived/],
  ['nl', /is onderweg/, /je auto is er/],
])('without the app, texts in %s lead to the car and the receipt', async (language, ...wording) => {
  const driver = await world.addDriver();
  await book({ language });
  await driver.driveTo('arrived');
  const [coming, arrived] = world.sms.textsTo(MOBILE);
  const { trip } = await ok(world.stranger.get(`${pathIn(coming)}/trip`));
  expect([coming, arrived]).toEqual(wording.map((words) => expect.stringMatching(words)));
  expect(coming).toContain(trip.vehicle.plate);

  await driver.driveTo('completed');
  const receipt = pathIn(world.sms.lastText(MOBILE));
  // Plain ASCII of at most 160 characters is one SMS.
  expect(world.sms.textsTo(MOBILE)).toEqual(Array(3).fill(expect.stringMatching(/^[ -~]{1,160}$/)));
  expect((await world.stranger.get(`${pathIn(coming)}/trip`)).status).toBe(404);
  await world.advance(7 * DAY - 1);
  expect((await ok(world.stranger.get(receipt))).toString('latin1')).toMatch(/^%PDF/);

  world.clock.advance(1);
  const expired = await fetch(world.url + receipt);
  expect([expired.status, await expired.text()]).toEqual([
    404,
    expect.stringContaining('has expired'),
  ]);
});

test('a caller is texted a cancellation, and that no car was found', async () => {
  await ok(ops.post(`/rides/${(await book()).id}/cancel`, { reason: 'Flooded street' }));
  await world.settle();
  await book();
  await world.advance(DRIVER_SEARCH_MS);

  expect(world.sms.textsTo(MOBILE)).toEqual([
    expect.stringContaining('was cancelled'),
    expect.stringContaining('no car'),
  ]);
});

test('links start with PUBLIC_URL if it is set', async () => {
  expect(() => readServerSettings({ PUBLIC_URL: 'tyari.example' })).toThrow('PUBLIC_URL must');
  const other = await startWorld({ env: { PUBLIC_URL: 'https://Tyari.example/' } });
  try {
    const [desk, driver] = await Promise.all([other.addOps(), other.addDriver()]);
    const { quote: quoted } = await ok(desk.post('/ops/quotes', TRIP));
    await ok(desk.post('/ops/rides', { quoteId: quoted.id }));
    await other.settle();
    await driver.driveTo('en_route');
    expect(other.sms.lastText(MOBILE)).toMatch(/ https:\/\/tyari\.example\/share\/[\w-]{20}$/);
  } finally {
    await other.stop();
  }
});

test('the usual places come most used first, followed by the way back', async () => {
  const clinic = { ...northOf(HERMITAGE_MALL, 900), label: 'Clinic' };
  for (const dropoff of [HERMITAGE_MALL, HERMITAGE_MALL, clinic]) {
    await ok(ops.post(`/rides/${(await book({ dropoff })).id}/cancel`, { reason: 'Rain' }));
  }
  expect(await lookUp(MOBILE)).toMatchObject({
    firstName: 'Xiomara',
    pickups: [TORARICA, HERMITAGE_MALL, clinic],
    dropoffs: [HERMITAGE_MALL, clinic, TORARICA],
    openRides: [],
  });
});

test('a landline books a car for each guest, and never two for one', async () => {
  const drivers = await Promise.all([world.addDriver(), world.addDriver()]);
  await Promise.all(['Mr Jansen', 'Zoë'].map((firstName) => book({ phone: '471500', firstName })));

  const again = await confirm(await quote({ phone: HOTEL, firstName: ' Zoë ' }));
  expect(again).toMatchObject(refusal(409, 'ride_in_progress'));
  expect(await lookUp(HOTEL)).toMatchObject({
    isLandline: true,
    firstName: null,
    openRides: [{}, {}],
  });
  const names = [];
  for (const driver of drivers) names.push((await driver.driveTo('completed')).rider.firstName);

  expect(names.sort()).toEqual(['Mr Jansen', 'Zoë']);
  expect((await ops.read('rides', { q: '471500' })).rides).toHaveLength(2);
  expect(world.sms.textsTo(HOTEL)).toEqual([]);
  expect(await world.db.Notification.count()).toBe(0);
  expect(await auditRides(world.sql)).toEqual([]);
});

test("a driver is not left to think that a message reached a landline's guest", async () => {
  const driver = await world.addDriver();
  const { id } = await book({ phone: HOTEL });

  expect(await driver.driveTo('arrived')).toMatchObject({ isForGuest: true });
  expect(await driver.post(`/rides/${id}/messages`, { code: 'cannot_find_you' })).toMatchObject(
    refusal(409, 'step_not_allowed'),
  );
});

describe('erasure', () => {
  const erase = ({ riderId }) => ok(ops.post(`/ops/riders/${riderId}/erase`));
  const traces = async (pattern) => [
    ...new Set(JSON.stringify(await dumpTables(world)).match(pattern)),
  ];

  test('of a caller ends their receipt link, and leaves no trace', async () => {
    const driver = await world.addDriver();
    await book();
    await erase(await driver.driveTo('completed'));

    expect((await world.stranger.get(pathIn(world.sms.lastText(MOBILE)))).status).toBe(404);
    await world.advance(HOUR);
    expect(await traces(/Xiomara|7412345|Purple|Hermitage/gi)).toEqual([]);
  });

  test("of a guest leaves the landline's other guests", async () => {
    const [jansen, zoe] = await Promise.all(
      ['Jansen', 'Zoë'].map((firstName) => book({ phone: HOTEL, firstName })),
    );
    await world.advance(DRIVER_SEARCH_MS);

    await erase(jansen);
    await world.advance(HOUR);
    expect(await traces(/Zoë|Jansen/gi)).toEqual(['Zoë']);
    await erase(zoe);
    await world.advance(HOUR);
    expect(await traces(/Zoë|597471500/gi)).toEqual([]);
  });

  test('sweeps someone who only asked for a fare, unless they have signed in', async () => {
    await Promise.all([quote(), quote({ phone: '8559876', firstName: 'Quincy' })]);
    await signIn();
    await world.advance(2 * DAY);
    expect(await traces(/Xiomara|Quincy|8559876/g)).toEqual(['Xiomara']);
  });
});
