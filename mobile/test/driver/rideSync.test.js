import { selectActiveJob, selectEndedJob } from '../../src/store/driverJobs.js';
import { pass, RIDE, startRig } from './driverRig.js';

test('the phone rings once for a new ride, and once when it is cancelled', async () => {
  const rig = await startRig({ rideStatus: 'assigned' });
  await rig.moveApp('active');
  expect(rig.notifications.ring).toHaveBeenCalledTimes(1);

  rig.server.moveRide({ status: 'cancelled', cancelledBy: 'rider' });
  await rig.moveApp('active');
  await rig.moveApp('active');
  expect(rig.notifications.ring).toHaveBeenCalledTimes(2);
});

test.each(['assigned', 'en_route', 'arrived', 'in_progress', 'awaiting_payment'])(
  'a restart with no signal opens on %s',
  async (rideStatus) => {
    const rig = await startRig({ rideStatus });
    rig.server.reachable = false;
    await rig.restart();
    expect(rig.read(selectActiveJob).status).toBe(rideStatus);
  },
);

test('a ride that ended while the app was closed opens on its outcome', async () => {
  const rig = await startRig({ rideStatus: 'in_progress' });
  rig.server.moveRide({ status: 'completed' });
  await rig.restart();
  expect(rig.read(selectEndedJob)).toMatchObject({ status: 'completed', paid: true });
});

test('a late reply does not take a ride back a step', async () => {
  const rig = await startRig({ rideStatus: 'assigned' });
  const stale = rig.server.ride;
  await rig.app.driver.trip.advance(RIDE.id, 'en_route');

  rig.server.ride = stale;
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob).status).toBe('en_route');
});

test('a late reply does not bring back a declined ride', async () => {
  const rig = await startRig({ rideStatus: 'assigned' });
  await rig.app.driver.trip.decline(RIDE.id);
  await rig.moveApp('active');
  expect(rig.server.ride.status).toBe('assigned');
  expect(rig.read(selectActiveJob)).toBeUndefined();
});

test('a missed ride comes back only when ops offer it again', async () => {
  const rig = await startRig();
  rig.server.shift.lostRide = { rideId: RIDE.id, version: 1, reason: 'unanswered' };
  await rig.restart();
  rig.server.moveRide({ ...RIDE, status: 'assigned' });
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob)).toBeUndefined();

  rig.server.shift.lostRide = null;
  rig.server.moveRide({ status: 'assigned' });
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob).status).toBe('assigned');
});

test('accepting a ride that was lost meanwhile clears it', async () => {
  const rig = await startRig({ rideStatus: 'assigned' });
  rig.server.moveRide({ driverId: 'sita' });
  rig.server.refusals = { status: [404, 'not_found'], [RIDE.id]: [404, 'not_found'] };

  await expect(rig.app.driver.trip.advance(RIDE.id, 'en_route')).rejects.toThrow('not_found');
  await pass();
  expect(rig.read(selectActiveJob)).toBeUndefined();
});

test('a cancellation stays beside the next offer, until that is accepted', async () => {
  const rig = await startRig({ rideStatus: 'en_route' });
  rig.server.moveRide({ status: 'cancelled', cancelledBy: 'rider' });
  await rig.moveApp('active');
  rig.server.moveRide({ id: 'ride-2', status: 'assigned', cancelledBy: null });
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob).ride.id).toBe('ride-2');
  expect(rig.read(selectEndedJob)).toMatchObject({ cancelledByOthers: true, ride: RIDE });

  await rig.app.driver.trip.advance('ride-2', 'en_route');
  expect(rig.read(selectEndedJob)).toBeUndefined();
});

test('a phone that never saw the trip asks the open charge question, until it is answered', async () => {
  const rig = await startRig();
  rig.server.moveRide({
    ...RIDE,
    status: 'cancelled',
    startedAt: 'earlier',
    chargeQuestion: 'open',
  });
  await rig.restart();
  expect(rig.read(selectActiveJob)).toMatchObject({ status: 'cancelled', ride: RIDE });

  rig.server.moveRide({ chargeQuestion: 'closed' });
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob)).toBeUndefined();
});

describe('a charge question from a server that had lost touch', () => {
  const QUESTION = { status: 'cancelled', cancelledBy: 'ops', chargeQuestion: 'open' };

  test('is answered by a phone that began no trip, which shows only the cancellation', async () => {
    const rig = await startRig({ rideStatus: 'arrived' });
    rig.server.moveRide(QUESTION);
    await rig.moveApp('active');
    await rig.moveApp('active');
    expect(rig.server.sent('not-charged')).toHaveLength(1);
    expect(rig.read(selectActiveJob)).toBeUndefined();
    expect(rig.read(selectEndedJob)).toMatchObject({ cancelledByOthers: true });
  });

  test('is put to a driver who began the trip with no signal', async () => {
    const rig = await startRig({ rideStatus: 'arrived' });
    rig.server.reachable = false;
    await rig.app.driver.trip.advance(RIDE.id, 'in_progress');
    rig.server.moveRide(QUESTION);
    Object.assign(rig.server, { reachable: true, refusals: { status: [409, 'ride_closed'] } });
    await rig.restart();
    expect(rig.server.sent('not-charged')).toEqual([]);
    expect(rig.read(selectActiveJob)).toMatchObject({ status: 'cancelled' });
  });

  test('is left alone by a phone whose shift has moved to another', async () => {
    const rig = await startRig({ rideStatus: 'arrived' });
    rig.server.shift.onOtherPhone = true;
    await rig.moveApp('active');
    rig.server.moveRide(QUESTION);
    await rig.moveApp('active');
    expect(rig.server.sent('not-charged')).toEqual([]);
  });
});

test('an offer closed offline comes back if its acceptance did arrive', async () => {
  const rig = await startRig({ rideStatus: 'assigned' });
  rig.server.moveRide({ status: 'en_route' });
  rig.server.reachable = false;
  rig.app.driver.trip.closeExpiredOffer(RIDE.id);
  await rig.restart();
  expect(rig.read(selectActiveJob)).toBeUndefined();

  rig.server.reachable = true;
  await rig.moveApp('active');
  expect(rig.read(selectActiveJob).status).toBe('en_route');
});

test("notifications allowed later, in the phone's settings, bring pushes on return", async () => {
  const rig = await startRig();
  expect(rig.server.sent('device-token')).toEqual([]);

  const device = { token: 'ExponentPushToken[a]', platform: 'android' };
  rig.notifications.register.mockResolvedValue(device);
  await rig.moveApp('active');
  expect(rig.server.sent('device-token')).toMatchObject([{ body: device }]);
});
