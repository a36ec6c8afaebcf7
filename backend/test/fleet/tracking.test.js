import { jest } from '@jest/globals';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { worldPerTest } from '../../../test/support/jestWorld.js';
import { northOf, TORARICA } from '../../../test/support/places.js';

const world = worldPerTest();
let rider, driver, ride, socket;

beforeEach(async () => {
  [rider, driver] = await Promise.all([
    world.addRider(),
    world.addDriver({ at: northOf(TORARICA, 1200) }),
  ]);
  ride = await rider.book();
  await driver.driveTo('en_route');
  socket = await rider.openSocket();
});

const latAt = (metres) => northOf(TORARICA, metres).lat;

async function report(metres, more) {
  const reply = await ok(
    driver.post('/driver/location', { ...northOf(TORARICA, metres), ...more }),
  );
  await world.settle();
  return reply;
}

const positionsHeard = async () =>
  (await socket.drain()).filter(({ type }) => type === 'driver.location');

test('the rider hears each fix, and the phone hears that it is on a ride', async () => {
  expect(await report(900, { heading: 179.6 })).toEqual({ onShift: true, onRide: true });
  expect(await positionsHeard()).toEqual([
    {
      type: 'driver.location',
      rideId: ride.id,
      lat: latAt(900),
      lng: TORARICA.lng,
      heading: 180,
      recordedAt: world.clock.now().toISOString(),
      etaSeconds: 200,
    },
  ]);
});

test('the ETA is routed at most every 30 s, to the pickup and then to the destination', async () => {
  const route = jest.spyOn(world.routeEngine, 'route');
  const drivesTo = jest.spyOn(world.routeEngine, 'drivesTo');
  for (let seconds = 5; seconds <= 60; seconds += 5) {
    world.clock.advance(5 * SECOND);
    await Promise.all([report(1200 - 10 * seconds), report(1200 - 10 * seconds)]);
  }
  expect(route).toHaveBeenCalledTimes(2);
  expect(drivesTo).not.toHaveBeenCalled();
  expect([...new Set((await positionsHeard()).map((fix) => fix.etaSeconds))]).toEqual([
    200, 150, 100,
  ]);

  await driver.driveTo('arrived');
  expect((await rider.ride()).car.etaSeconds).toBeNull();
  await driver.driveTo('in_progress');
  world.clock.advance(30 * SECOND);
  await report(0);
  expect(drivesTo).toHaveBeenLastCalledWith(expect.anything(), ride.dropoff);
});

test('the car never jumps back to an older fix, or out to 0,0', async () => {
  world.clock.advance(20 * SECOND);
  await report(800);
  await report(900, { ageMs: 5 * SECOND });
  await report(1000, { ageMs: 10 * MINUTE });
  await report(0, { lat: 0, lng: 0 });
  await report(700, { heading: -1 });

  expect((await positionsHeard()).map(({ lat }) => lat)).toEqual([800, 700].map(latAt));
});

test.each([10 * MINUTE, -10 * MINUTE])(
  'a phone whose clock is %i ms off does not freeze the car',
  async (ageMs) => {
    for (const metres of [1000, 900, 800, 700]) {
      world.clock.advance(20 * SECOND);
      await report(metres, { ageMs });
    }
    const { car } = await rider.ride();
    expect(car.lat).toBe(latAt(700));
    expect(Math.abs(world.clock.now() - Date.parse(car.recordedAt))).toBeLessThan(MINUTE);
  },
);

test('after the ride the rider hears no more, and a car that stands still stays dispatchable', async () => {
  await driver.driveTo('completed');
  for (let fixes = 0; fixes < 5; fixes++) {
    world.clock.advance(30 * SECOND);
    expect(await report(500)).toEqual({ onShift: true, onRide: false });
  }
  expect(await positionsHeard()).toEqual([]);
  expect((await rider.book()).driverId).toBe(driver.id);
});

test('after the shift, fixes are dropped and no position is kept', async () => {
  await driver.driveTo('completed');
  await ok(driver.put('/driver/shift', { onShift: false }));

  expect(await report(500)).toEqual({ onShift: false, onRide: false });
  expect(await world.sql('SELECT last_lat FROM drivers')).toEqual([{ last_lat: null }]);
});

test("an ETA that was routed while a ride changed hands never shows the new driver's car to the old", async () => {
  const [old, next] = [await world.addDriver({ at: TORARICA }), await world.addDriver()];
  const { id } = await (await world.addRider()).book();
  const [oldSocket, nextSocket] = await Promise.all([old.openSocket(), next.openSocket()]);
  const { route } = world.routeEngine;
  jest.spyOn(world.routeEngine, 'route').mockImplementationOnce(async (...request) => {
    await ok(old.post(`/rides/${id}/decline`));
    await nextSocket.next('ride.state');
    return route(...request);
  });

  world.clock.advance(30 * SECOND);
  await ok(old.post('/driver/location', TORARICA));
  await world.settle();

  const heard = (await oldSocket.drain()).filter(({ type }) => type === 'driver.location');
  expect(heard.map(({ lat }) => lat)).toEqual([TORARICA.lat]);
});
