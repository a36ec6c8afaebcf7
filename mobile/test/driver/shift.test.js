import { MINUTE } from '@tyari/common/limits.js';
import { selectEndingShift } from '../../src/store/driverSlice.js';
import { pass, RIDE, startRig } from './driverRig.js';

describe('a shift ended with no connection', () => {
  async function endOffline(rig) {
    rig.server.reachable = false;
    await rig.app.driver.shift.end();
    await pass(MINUTE);
    rig.location.shift.start.mockClear();
    return rig;
  }

  async function reconnect({ server }) {
    server.reachable = true;
    await pass(MINUTE);
  }

  test('stops tracking for good, and ends on the server after the queued payment', async () => {
    const rig = await startRig({ rideStatus: 'awaiting_payment' });
    rig.server.reachable = false;
    rig.app.driver.trip.confirmPayment(RIDE.id);
    await endOffline(rig);
    expect(rig.location.shift.stop).toHaveBeenCalled();

    await rig.restart();
    await reconnect(rig);
    const writes = rig.server.calls
      .map(({ name }) => name)
      .filter((name) => /^P.*(payment|shift)/.test(name));
    expect(writes).toEqual([`POST /rides/${RIDE.id}/payment`, 'PUT /driver/shift']);
    expect(rig.server.shift.onShift).toBe(false);
    expect(rig.read(selectEndingShift)).toBeNull();
    expect(rig.location.shift.start).not.toHaveBeenCalled();
  });

  test('tells the server how long ago it was ended', async () => {
    const rig = await endOffline(await startRig());
    await reconnect(rig);
    const { ageMs } = rig.server.calls.findLast(({ name }) => name === 'PUT /driver/shift').body;
    expect(ageMs).toBeGreaterThanOrEqual(MINUTE);
    expect(ageMs).toBeLessThanOrEqual(2 * MINUTE);
  });

  test.each([
    ['the next shift', { startedAt: '2027-01-16T07:00:00Z' }],
    ['a shift that has moved to another phone', { onOtherPhone: true }],
  ])('does not end %s', async (_, change) => {
    const rig = await endOffline(await startRig());
    Object.assign(rig.server.shift, change);
    await reconnect(rig);
    expect(rig.server.shift.onShift).toBe(true);
    expect(rig.read(selectEndingShift)).toBeNull();
  });

  test('goes on if an offer that was closed offline turns out to be accepted', async () => {
    const rig = await startRig({ rideStatus: 'assigned' });
    rig.app.driver.trip.closeExpiredOffer(RIDE.id);
    await endOffline(rig);
    rig.server.moveRide({ status: 'en_route' });
    await reconnect(rig);
    expect(rig.server.shift.onShift).toBe(true);
    expect(rig.location.shift.start).toHaveBeenCalledTimes(1);
  });

  test('goes on if the driver changes their mind', async () => {
    const rig = await endOffline(await startRig());
    rig.app.driver.shift.cancelQueuedEnd();
    await reconnect(rig);
    expect(rig.server.shift.onShift).toBe(true);
    expect(rig.location.shift.start).toHaveBeenCalledTimes(1);
  });
});

test('a refusal to end the shift is shown, and nothing is queued', async () => {
  const rig = await startRig();
  rig.server.refusals.shift = [409, 'ride_in_progress'];
  await expect(rig.app.driver.shift.end()).rejects.toThrow('ride_in_progress');
  expect(rig.read(selectEndingShift)).toBeNull();
});

test('a phone whose shift has moved to another neither tracks nor rings', async () => {
  const rig = await startRig();
  rig.server.shift.onOtherPhone = true;
  await rig.moveApp('active');
  rig.server.moveRide({ ...RIDE, status: 'assigned' });
  await rig.moveApp('active');
  expect(rig.location.shift.stop).toHaveBeenCalled();
  expect(rig.notifications.ring).not.toHaveBeenCalled();
});
