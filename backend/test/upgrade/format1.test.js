// format1.sql is a database that Tyari 1.0.0 wrote, format1.replies.jsonl is what 1.0.0 answered from
// it, and format1.json holds what its phones knew at that moment.
import { readFileSync } from 'node:fs';
import { DAY, HOUR } from '@tyari/common/limits.js';
import { createApiClient, ok, takeNextStep } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { worldPerTest } from '../../../test/support/jestWorld.js';
import { dumpTables } from '../../../test/support/tables.js';

const read = (file) => readFileSync(new URL(file, import.meta.url), 'utf8');
const { now, tokens, rides, quoteId, signIn } = JSON.parse(read('format1.json'));

const world = worldPerTest({ now, dump: read('format1.sql') });
const phoneOf = (name) => createApiClient(world.url, tokens[name]);
const rideAsOps = async (id) => (await ok(phoneOf('Marlies').get(`/rides/${id}`))).ride;

test('everything reads as it did before the upgrade', async () => {
  await world.settle();
  for (const line of read('format1.replies.jsonl').trim().split('\n')) {
    const { as, path, body } = JSON.parse(line);
    // A server plans as it starts, which is one more step for the waiting ride.
    if (body.ride?.id === rides.requested) {
      body.events.push({ step: 'await_car', version: ++body.ride.version });
    }
    // A card total now leaves out what was refunded, as the terminal's slip does.
    if (body.shift) body.shift.summary.cardTotal = '41.87';
    expect({ [path]: (await phoneOf(as).get(path)).body }).toMatchObject({ [path]: body });
  }
  const { driver } = await rideAsOps(rides.rated);
  const photo = await ok(world.stranger.get(driver.photoUrl));
  expect(read('format1.sql')).toContain(`'\\x${photo.toString('hex')}'`);
});

test('its open rides are driven to their receipts, with pushes to a phone that it knew', async () => {
  async function finishRideOf(name) {
    const driver = phoneOf(name);
    let { ride } = await ok(driver.get('/rides/current'));
    while (ride && ride.status !== 'completed') {
      ({ ride } = await ok(takeNextStep(driver, ride)));
      await world.advance(0);
    }
  }

  // Twice round, since one of them gets the waiting ride as well.
  const drivers = ['Shanice', 'Wesley', 'Priya', 'Kevin', 'Imro'];
  for (const name of [...drivers, ...drivers]) await finishRideOf(name);

  expect(await world.sql('SELECT id FROM rides WHERE is_open')).toEqual([]);
  expect((await rideAsOps(rides.requested)).receipt.number).toBe('TY-0000009');
  expect(await auditRides(world.sql)).toEqual([]);
  expect(world.pushes.eventsTo('phone-of-naomi')).toEqual(['driver_arrived']);
});

test("its refund has the first credit note, and its receipts keep the company's details", async () => {
  const ops = phoneOf('Marlies');
  const { companyName } = await world.db.Settings.findOne();
  await ok(ops.patch('/ops/settings', { companyName: 'Renamed NV' }));
  await ok(ops.post(`/ops/rides/${rides.rated}/refund`, { reason: 'Late' }));

  expect((await rideAsOps(rides.refunded)).creditNotes).toMatchObject([
    { number: 'CN-0000001', amount: '12.29' },
  ]);
  expect((await rideAsOps(rides.rated)).creditNotes).toMatchObject([{ number: 'CN-0000002' }]);
  expect(await world.sql(`SELECT DISTINCT issuer ->> 'name' AS name FROM receipts`)).toEqual([
    { name: companyName },
  ]);
  await ok(ops.get(`/rides/${rides.refunded}/credit-note.pdf?number=CN-0000001`));
});

test("each driver's running or last shift is kept, with its car and takings", async () => {
  for (const name of ['Ravi', 'Shanice']) {
    const { startedAt, endedAt, vehicle, summary } = (await ok(phoneOf(name).get('/driver/shift')))
      .shift;
    expect((await ok(phoneOf(name).get('/driver/shifts'))).shifts).toMatchObject([
      { startedAt, endedAt, vehicles: [{ plate: vehicle.plate }], cardTotal: summary.cardTotal },
    ]);
  }
});

test('a code, a quote and a push ticket from before the upgrade still count', async () => {
  const { token, user } = await ok(world.stranger.post('/auth/verify', signIn));
  const { ride } = await ok(createApiClient(world.url, token).post('/rides', { quoteId }));
  expect([user.firstName, ride.status]).toEqual(['Anjali', 'requested']);

  world.pushes.findDeadTokens = async (tickets) => tickets.map((ticket) => ticket.token);
  await world.advance(HOUR);
  expect(await world.sql('SELECT token FROM device_tokens')).toEqual([]);
});

test('erasure takes its typed cancel reasons and its waiting driver, and leaves the coded reasons', async () => {
  await ok(phoneOf('Anjali').delete('/me'));
  await world.advance(HOUR);
  const { deletions } = await ok(phoneOf('Marlies').get('/ops/deletions'));
  const held = deletions.find(({ isHeld }) => isHeld);
  await ok(phoneOf('Marlies').post(`/ops/deletions/${held.userId}/release`));
  expect((await rideAsOps(rides.typedReason)).cancelReason).toBeNull();
  expect((await rideAsOps(rides.codedReason)).cancelReason).toBe('rider_no_show');
  expect((await rideAsOps(rides.refunded)).cancelReason).toBe('car_problem');

  await world.advance(23 * DAY);
  expect(
    JSON.stringify(await dumpTables(world)).match(/Anjali|Glenn|Oma\b|poort|Verkeerde|twice/g),
  ).toBeNull();
});
