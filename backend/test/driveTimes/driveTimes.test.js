import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { PACES } from '../../../dev/backend/simulatedDriver.js';
import { HERMITAGE_MALL, northOf, TORARICA } from '../../../test/support/places.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver;

beforeEach(async () => {
  [rider, driver] = await Promise.all([world.addRider(), world.addDriver()]);
});

async function driveRide({ en_route: approachSeconds, in_progress: tripSeconds }, trip) {
  await rideTo('en_route', { rider, driver, ...trip });
  world.clock.advance(approachSeconds * SECOND);
  await driver.driveTo('in_progress');
  world.clock.advance(tripSeconds * SECOND);
  await driver.driveTo('completed');
  world.clock.advance(10 * MINUTE);
  await driver.startShift();
}

async function quoteOn({ url }) {
  const trip = { pickup: TORARICA, dropoff: HERMITAGE_MALL };
  const { quote } = await ok(createApiClient(url, rider.token).post('/quotes', trip));
  const { tripSeconds, pickupSeconds, total, routeGeometry } = quote;
  return { tripSeconds, pickupSeconds, total, routeGeometry };
}

const drivesLearned = async () => (await ops.read('pickup-times')).learning.drives;

test('slow drives lengthen quotes, promises and ETAs on every server, but no fare or route', async () => {
  const other = await world.addServer();
  const before = await quoteOn(other);
  const slow = { en_route: 2 * before.pickupSeconds, in_progress: 2 * before.tripSeconds };
  for (let count = 0; count < 15; count++) await driveRide(slow);
  await other.settle();

  const after = await quoteOn(world);
  expect(after.tripSeconds / before.tripSeconds).toBeGreaterThan(1.2);
  expect(after.pickupSeconds / before.pickupSeconds).toBeGreaterThan(1.2);
  expect(after).toMatchObject({ total: before.total, routeGeometry: before.routeGeometry });
  expect(await quoteOn(other)).toEqual(after);
  expect(await quoteOn(await world.addServer())).toEqual(after);

  const { learning, tripDays } = await ops.read('pickup-times');
  expect(learning).toEqual({ drives: 30, isInUse: true });
  const firstDay = tripDays.find(({ day }) => day === '2027-03-10');
  expect(firstDay.actualSeconds).toBe(slow.in_progress);
  expect(firstDay.promisedSeconds).toBeLessThan(after.tripSeconds);

  expect((await rider.book()).car.etaSeconds).toBe(after.pickupSeconds);
  await driver.driveTo('in_progress');
  world.clock.advance(MINUTE);
  await ok(ops.patch('/ops/settings', { etaScale: 2 }));
  await ok(driver.post('/driver/location', { lat: TORARICA.lat, lng: TORARICA.lng }));
  await world.settle();
  expect((await rider.ride()).car.etaSeconds / after.tripSeconds).toBeCloseTo(2, 1);
});

test('a drive counts once, however often its tap is sent', async () => {
  const { id } = await rideTo('in_progress', { rider, driver });
  world.clock.advance(15 * MINUTE);
  const tap = () => ok(driver.post(`/rides/${id}/status`, { status: 'awaiting_payment' }));
  await Promise.all([tap(), tap()]);
  await world.settle();

  expect(await drivesLearned()).toBe(1);
});

test('no drive is lost when several end at once', async () => {
  const drivers = [driver];
  await rideTo('in_progress', { driver });
  while (drivers.length < 3) {
    drivers.push(await world.addDriver());
    await rideTo('in_progress', { driver: drivers.at(-1) });
  }
  world.clock.advance(15 * MINUTE);
  await Promise.all(drivers.map((each) => each.driveTo('awaiting_payment')));

  expect(await drivesLearned()).toBe(3);
});

test("forgotten taps and dev's sped-up cars teach nothing", async () => {
  await driveRide(PACES.quick.secondsIn, { dropoff: northOf(TORARICA, 500) });
  await driveRide({ en_route: 3600, in_progress: 90 });

  expect(await drivesLearned()).toBe(0);
});
