import { HOUR } from '@tyari/common/limits.js';
import { SIGNED_OUT_CLOSE_CODE } from '@tyari/common/socketClient.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let driver;

beforeEach(async () => {
  driver = await world.addDriver();
});

const act = (action, body) => ops.post(`/ops/drivers/${driver.id}/${action}`, body);

describe('ending a shift', () => {
  test('frees the car for the next driver, and tells the first who ended it', async () => {
    const next = await world.addDriver({ onShift: false, vehicleId: driver.vehicle.id });
    await expect(next.startShift()).rejects.toThrow('vehicle_in_use');

    await Promise.all([ok(act('end-shift')), ok(act('end-shift'))]);

    await next.startShift();
    expect((await ok(driver.get('/driver/shift'))).shift).toMatchObject({
      onShift: false,
      endedBy: 'ops',
    });
    expect(await ops.actionsLogged()).toEqual(['driver.shift_ended']);
  });

  test('is refused once the driver is on the way', async () => {
    await rideTo('en_route', { driver });

    expect(await act('end-shift')).toMatchObject(refusal(409, 'driver_on_ride'));
  });

  test('has to come before the car is taken away', async () => {
    const takeCarAway = () => ops.patch(`/ops/drivers/${driver.id}`, { vehicleId: null });

    expect(await takeCarAway()).toMatchObject(refusal(409, 'shift_running'));
    await ok(act('end-shift'));
    expect((await ok(takeCarAway())).driver.vehicle).toBeNull();
  });
});

test('no shift starts without both the vetting and the training date', async () => {
  const trainee = await world.addDriver({ onShift: false, vettedOn: null, trainedOn: null });
  const enter = (dates) => ok(ops.patch(`/ops/drivers/${trainee.id}`, dates));

  for (const dates of [
    {},
    { vettedOn: '2027-03-01' },
    { vettedOn: null, trainedOn: '2027-03-10' },
  ]) {
    await enter(dates);
    await expect(trainee.startShift()).rejects.toThrow('not_vetted');
  }
  await enter({ vettedOn: '2027-03-01' });
  await trainee.startShift();
});

test('a driver cannot delete their account on shift', async () => {
  expect(await driver.delete('/me')).toMatchObject(refusal(409, 'end_shift_first'));
  await ok(driver.put('/driver/shift', { onShift: false }));
  await ok(driver.delete('/me'));
});

test('a new number during a trip leaves the driver signed in', async () => {
  await rideTo('in_progress', { driver });
  await ok(ops.patch(`/ops/drivers/${driver.id}`, { phone: '741 2345' }));

  await driver.driveTo('completed');
  expect((await ok(driver.get('/me'))).user.phone).toBe('+5977412345');
});

test('a pause by ops holds back the next ride, and only ops can lift it', async () => {
  const setPaused = (paused) => ok(ops.put(`/ops/drivers/${driver.id}/pause`, { paused }));
  await rideTo('in_progress', { driver });
  await Promise.all([setPaused(true), setPaused(true)]);
  await driver.driveTo('completed');
  const next = await (await world.addRider()).book();

  await ok(driver.put('/driver/shift', { onShift: false }));
  await driver.startShift();
  const { shift } = await ok(driver.patch('/driver/shift', { pause: null }));
  await world.settle();
  expect([shift.obstacle, await driver.ride()]).toEqual(['paused_by_ops', null]);

  await setPaused(false);
  await world.settle();
  expect((await driver.ride()).id).toBe(next.id);
  expect(await ops.actionsLogged()).toEqual(['driver.paused', 'driver.resumed']);
});

test('a dispatcher moves a driver between rides to a car that is free and in service', async () => {
  const [desk, colleague] = [await world.addOps({ access: 'dispatcher' }), await world.addDriver()];
  const move = ({ id }, { vehicle }) =>
    desk.put(`/ops/drivers/${id}/car`, { vehicleId: vehicle.id });
  await ok(desk.put(`/ops/vehicles/${driver.vehicle.id}/service`, { outOfService: true }));

  expect(await move(driver, colleague)).toMatchObject(refusal(409, 'shift_running'));
  await ok(colleague.put('/driver/shift', { onShift: false }));
  expect(await move(colleague, driver)).toMatchObject(refusal(409, 'not_on_shift'));
  expect((await ok(move(driver, colleague))).driver).toMatchObject({
    onShift: true,
    obstacle: null,
  });
  expect(await move(driver, driver)).toMatchObject(refusal(409, 'vehicle_unavailable'));

  expect((await rideTo('assigned', { driver })).vehicle.plate).toBe(colleague.vehicle.plate);
  expect(await move(driver, driver)).toMatchObject(refusal(409, 'driver_on_ride'));
});

describe('deactivating a driver', () => {
  async function signInAgain() {
    const { phone } = driver;
    world.clock.advance(60_000);
    await ok(world.stranger.post('/auth/code', { phone }));
    return world.stranger.post('/auth/verify', { phone, code: world.sms.lastCode(phone) });
  }

  test('ends their shift, session and socket at once, until they are reactivated', async () => {
    const socket = await driver.openSocket();

    expect((await ok(act('deactivate'))).driver.onShift).toBe(false);

    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect(await driver.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect(await signInAgain()).toMatchObject(refusal(403, 'account_deactivated'));
    expect((await ops.read('drivers')).drivers).toEqual([]);
    expect(await ops.post('/ops/drivers', { phone: driver.phone, fullName: 'Ravi' })).toMatchObject(
      refusal(409, 'phone_deactivated'),
    );

    await ok(act('reactivate'));
    expect((await signInAgain()).body.user.role).toBe('driver');
    expect(await ops.actionsLogged()).toEqual(['driver.deactivated', 'driver.reactivated']);
  });

  test('on a trip warns first, lets it be followed and paid for, and then signs them out', async () => {
    const ride = await rideTo('in_progress', { driver });
    const [socket, waiting] = [await driver.openSocket(), await (await world.addRider()).book()];
    expect(await act('deactivate')).toMatchObject(refusal(409, 'driver_on_ride'));

    await ok(act('deactivate', { despiteRide: true }));
    await world.advance(0);
    expect((await ops.read('live')).shifts).toMatchObject([{ driverId: driver.id }]);
    expect((await ops.ride(ride.id)).car).not.toBeNull();
    expect((await ops.put(`/ops/drivers/${driver.id}/pause`, { paused: false })).status).toBe(403);
    expect(await ops.post(`/ops/deletions/${driver.id}/release`)).toMatchObject(
      refusal(409, 'driver_on_ride'),
    );

    expect((await driver.driveTo('completed')).payment.amount).toBe(ride.fare);
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect(await driver.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect(await ops.read('live')).toMatchObject({
      shifts: [],
      rides: [{ id: waiting.id, status: 'requested' }],
    });
  });

  test.each([
    [HOUR - 1, 200],
    [HOUR, 401],
  ])('takes a payment %d ms after their trip was cancelled with %d', async (ms, status) => {
    await ok(driver.put('/driver/phone', { asksIfCharged: true }));
    const { id, fare } = await rideTo('awaiting_payment', { driver });
    await ok(act('deactivate', { despiteRide: true }));
    await ok(ops.post(`/rides/${id}/cancel`, { reason: 'No signal' }));
    await world.advance(ms);

    expect((await driver.post(`/rides/${id}/payment`, { amount: fare })).status).toBe(status);
    expect(await driver.get('/me')).toMatchObject(refusal(401, 'signed_out'));
  });

  test('can be undone during the trip', async () => {
    await rideTo('in_progress', { driver });
    await ok(act('deactivate', { despiteRide: true }));
    await ok(act('reactivate'));
    await driver.driveTo('completed');

    expect((await (await world.addRider()).book()).driverId).toBe(driver.id);
  });

  test('hands a ride that was only assigned to another driver', async () => {
    const ride = await rideTo('assigned', { driver });
    const other = await world.addDriver();

    await ok(act('deactivate', { despiteRide: true }));
    await world.settle();

    expect(await ops.ride(ride.id)).toMatchObject({ status: 'assigned', driverId: other.id });
  });
});
