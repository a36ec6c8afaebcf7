import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const WORK_PHONE = '+5978550000';
const SUMMARY = `id quoteId riderId driverId status version fare currency distanceKm pickup dropoff pickupAt
  createdAt assignedAt arrivedAt startedAt endedAt cancelledBy cancelReason driver vehicle receipt charge`;
const WHOLE = `${SUMMARY} routeGeometry approachGeometry rescuePickup pickupNote statusAt deadlineAt workPhone messages`;
const FOR_RIDER = 'rating creditNotes car awaitsFinishingCar reassigned shared';
const FOR_DRIVER = 'rider payment cardDeclinedAt chargeQuestion isForGuest';

const world = worldPerTest();
let rider, driver, ride;

beforeEach(async () => {
  [rider, driver] = await Promise.all([
    world.addRider(),
    world.addDriver({ workPhone: WORK_PHONE }),
  ]);
  ride = await rider.book({ pickupNote: '  Green   gate ' });
});

const expectKeys = (object, keys) =>
  expect(Object.keys(object).sort()).toEqual(keys.split(/\s+/).sort());

test('each role gets exactly its own fields of a ride', async () => {
  const ops = await world.addOps();
  expectKeys(await rider.ride(), `${WHOLE} ${FOR_RIDER}`);
  expectKeys(await driver.ride(), `${WHOLE} ${FOR_DRIVER}`);
  expectKeys(await ops.ride(ride.id), `${WHOLE} ${FOR_RIDER} ${FOR_DRIVER} rebookedRideId`);
  expectKeys((await ok(rider.get('/rides'))).rides[0], `${SUMMARY} rating creditNotes`);
  expectKeys((await ok(driver.get('/rides'))).rides[0], `${SUMMARY} payment`);
  expectKeys((await ok(rider.get('/me'))).user, 'id phone firstName role language createdAt');
  expectKeys(ride.driver, 'fullName photoUrl');
  expectKeys(ride.vehicle, 'model plate colour');

  const { rider: passenger, pickupNote } = await driver.ride();
  expect([passenger, pickupNote]).toEqual([{ firstName: 'Anjali' }, 'Green gate']);
});

test("a rider has the car's position and the work number only during the ride", async () => {
  expect(ride).toMatchObject({ workPhone: WORK_PHONE, car: { lat: expect.any(Number) } });
  await driver.driveTo('completed');
  expect(await rider.ride(ride.id)).toMatchObject({ workPhone: null, car: null });
});

describe('a shared trip', () => {
  const share = async () => new URL((await ok(rider.post(`/rides/${ride.id}/share`))).url).pathname;
  const follow = (link) => world.stranger.get(`${link}/trip`);

  test('needs no sign-in, and shows no phone number', async () => {
    const link = await share();
    const { trip } = await ok(follow(link));

    expect(link).toMatch(/^\/share\/[\w-]{43}$/);
    expectKeys(
      trip,
      'status riderFirstName pickup dropoff routeGeometry approachGeometry driver vehicle car',
    );
    expect(JSON.stringify(trip)).not.toContain('+597');
    expect((await rider.ride()).shared).toBe(true);
  });

  test('dies when the rider stops it, and when the ride ends', async () => {
    const stopped = await share();
    await ok(rider.delete(`/rides/${ride.id}/share`));
    const ended = await share();
    expect(await follow(stopped)).toMatchObject(refusal(404, 'not_found'));

    await driver.driveTo('completed');
    expect(await follow(ended)).toMatchObject(refusal(404, 'not_found'));
    expect(await rider.post(`/rides/${ride.id}/share`)).toMatchObject(refusal(409, 'ride_closed'));
  });
});

test('logs carry a request id, and no code, token, number, search text or position', async () => {
  const phone = '+5977412345';
  await ok(world.stranger.post('/auth/code', { phone }));
  const code = world.sms.lastCode(phone);
  const { token } = await ok(world.stranger.post('/auth/verify', { phone, code }));
  const { url } = await ok(rider.post(`/rides/${ride.id}/share`));
  await ok(world.stranger.get(`${new URL(url).pathname}/trip`));
  await ok(rider.get('/places?q=Secretstraat&lat=5.81234&lng=-55.16789'));
  await rider.get('/no/such/Secretstraat');
  await world.sql('ALTER TABLE saved_places ADD CONSTRAINT broken CHECK (false)');
  const place = { lat: 5.81234, lng: -55.16789, label: 'Secretstraat' };
  const failed = await rider.post('/me/places', { kind: 'home', place });

  expect(failed).toMatchObject(refusal(500, 'server_error'));
  expect(world.logs).toContainEqual(
    expect.objectContaining({ level: 'error', requestId: failed.headers.get('x-request-id') }),
  );
  const logged = JSON.stringify(world.logs.map(({ requestId, timestamp, ...line }) => line));
  for (const secret of [
    '7412345',
    code,
    token,
    rider.token,
    url.slice(-43),
    'Secret',
    '5.812',
    '55.167',
  ]) {
    expect(logged).not.toContain(secret);
  }
});
