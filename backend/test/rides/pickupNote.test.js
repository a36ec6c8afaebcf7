import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest();
let rider, driver, ride;

beforeEach(async () => {
  driver = await world.addDriver();
  rider = await world.addRider();
  ride = await rider.book({ pickupNote: 'Green gate' });
});

const setNote = (pickupNote, as = rider) => as.put(`/rides/${ride.id}/pickup-note`, { pickupNote });

test('a corrected note reaches the driver once, and adds no time to answer', async () => {
  const socket = await driver.openSocket();
  await world.advance(1000);
  await Promise.all([ok(setNote(' Blue\ngate ')), ok(setNote('Blue gate'))]);
  expect((await socket.next('ride.state')).ride.pickupNote).toBe('Blue gate');
  expect(await driver.ride()).toMatchObject({
    status: 'assigned',
    deadlineAt: ride.deadlineAt,
    version: ride.version + 1,
  });
});

test('only its rider changes or removes a note, and only until the trip starts', async () => {
  expect(await setNote('Mine', await world.addRider())).toMatchObject(refusal(404, 'not_found'));
  await driver.driveTo('arrived');
  expect((await ok(setNote(''))).ride.pickupNote).toBeNull();
  await driver.driveTo('in_progress');
  expect(await setNote('Too late')).toMatchObject(refusal(409, 'step_not_allowed'));
});
