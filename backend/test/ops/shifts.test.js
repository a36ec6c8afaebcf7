import { SIGNED_OUT_CLOSE_CODE } from '@tyari/common/socketClient.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from './desk.js';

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

  test('has to come before a change of car', async () => {
    const takeCarAway = () => ops.patch(`/ops/drivers/${driver.id}`, { vehicleId: null });

    expect(await takeCarAway()).toMatchObject(refusal(409, 'shift_running'));
    await ok(act('end-shift'));
    expect((await ok(takeCarAway())).driver.vehicle).toBeNull();
  });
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

  test('warns of an open ride first, and then cancels one that was accepted', async () => {
    const ride = await rideTo('arrived', { driver });

    expect(await act('deactivate')).toMatchObject(refusal(409, 'driver_on_ride'));
    expect((await driver.ride()).status).toBe('arrived');

    await ok(act('deactivate', { despiteRide: true }));
    expect(await ops.ride(ride.id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'ops',
      cancelReason: 'driver_unavailable',
    });
  });

  test('hands a ride that was only assigned to another driver', async () => {
    const ride = await rideTo('assigned', { driver });
    const other = await world.addDriver();

    await ok(act('deactivate', { despiteRide: true }));
    await world.settle();

    expect(await ops.ride(ride.id)).toMatchObject({ status: 'assigned', driverId: other.id });
  });
});
