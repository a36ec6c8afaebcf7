import { HOUR } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { northOf, TORARICA } from '../../../test/support/places.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver, ride;

beforeEach(async () => {
  [rider, driver] = await Promise.all([world.addRider(), world.addDriver()]);
  ride = await rideTo('arrived', { rider, driver });
});

const setApart = (keptApart, more) =>
  ops.put(`/ops/rides/${ride.id}/kept-apart`, { keptApart, ...more });

async function finishWith(stars) {
  await driver.driveTo('completed');
  await ok(rider.post(`/rides/${ride.id}/rating`, { stars }));
}

const CAUSES = {
  felt_unsafe: () => ok(driver.post(`/rides/${ride.id}/cancel`, { reason: 'felt_unsafe' })),
  one_star: () => finishWith(1),
  ops: () => Promise.all([finishWith(5), ok(setApart(true)), ok(setApart(true))]),
};

test.each(Object.keys(CAUSES))(
  '%s keeps a pair apart everywhere, until ops lift it',
  async (reason) => {
    await CAUSES[reason]();
    expect((await ops.read(`rides/${ride.id}`)).keptApart).toMatchObject([
      { driverId: driver.id, reason },
    ]);

    const nearest = await ok(rider.get(`/cars/nearest?lat=${TORARICA.lat}&lng=${TORARICA.lng}`));
    expect([nearest.pickupSeconds, (await rider.quote()).pickupSeconds]).toEqual([null, null]);
    expect((await (await world.addRider()).quote()).pickupSeconds).toBeGreaterThan(0);
    const next = await rider.book();
    expect([next.status, (await ops.read(`rides/${next.id}/cars`)).cars]).toEqual([
      'requested',
      [],
    ]);
    expect(await ops.post(`/ops/rides/${next.id}/assign`, { driverId: driver.id })).toMatchObject(
      refusal(409, 'car_not_free'),
    );

    await ok(setApart(false));
    await world.settle();
    expect((await rider.ride()).driverId).toBe(driver.id);
  },
);

test('two stars keep no one apart', async () => {
  await finishWith(2);
  expect((await rider.book()).driverId).toBe(driver.id);
});

test('a late rating takes back an offer that the driver has just been made', async () => {
  await driver.driveTo('completed');
  const other = await world.addDriver({ at: northOf(TORARICA, 3000) });
  expect((await rider.book()).driverId).toBe(driver.id);

  await ok(rider.post(`/rides/${ride.id}/rating`, { stars: 1 }));
  await world.advance(0);

  expect((await rider.ride()).driverId).toBe(other.id);
  expect(await setApart(true, { driverId: other.id })).toMatchObject(refusal(404, 'not_found'));
});

test('the record goes with an erased rider, and cannot be made again', async () => {
  await CAUSES.ops();
  await ok(rider.delete('/me'));
  await world.advance(HOUR);

  expect(await setApart(true)).toMatchObject(refusal(404, 'not_found'));
  expect(await world.db.SeparatedPair.count()).toBe(0);
  expect(await ops.actionsLogged()).toEqual(['ride.kept_apart']);
});
