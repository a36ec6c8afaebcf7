import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { selectActiveJob } from '../../src/store/driverJobs.js';
import { selectLocationSilent, selectPosition } from '../../src/store/driverSlice.js';
import { stopTimers } from '../pretendPhone.js';
import { pass, RIDE, startRig } from './driverRig.js';

const fixAt = (takenAt, lat = 5.8) => ({ lat, lng: -55.1, heading: null, takenAt });

/** Delivers fixes for a while, and gives the seconds between those that reached the server. */
async function drive(rig, forMs, { everyMs = SECOND, fix = () => fixAt(Date.now()) } = {}) {
  rig.server.calls = [];
  for (let elapsed = 0; elapsed < forMs; elapsed += everyMs) {
    await pass(everyMs);
    await rig.deliver([fix()]);
  }
  const times = rig.server.sent('location').map(({ at }) => at / SECOND);
  return times.slice(1).map((time, index) => Math.round(time - times[index]));
}

test('a parked car with a fix every second reports every 30 s, and every 5 s on a ride', async () => {
  expect(await drive(await startRig(), 95 * SECOND)).toEqual([30, 30, 30]);
  expect(await drive(await startRig({ rideStatus: 'arrived' }), 18 * SECOND)).toEqual([5, 5, 5]);
});

test('a fix goes with its accuracy, and one that the server doubts is followed in 5 s', async () => {
  const fix = () => ({ ...fixAt(Date.now()), accuracy: 900 });
  expect(await drive(await startRig(), 18 * SECOND, { fix })).toEqual([5, 5, 5]);
});

test('fixes that come a little early are not skipped', async () => {
  const rig = await startRig({ rideStatus: 'en_route' });
  expect(await drive(rig, 18 * SECOND, { everyMs: 4900 })).toEqual([5, 5, 5]);
});

test('a ride assigned in the background changes the pace with no restart of updates', async () => {
  const rig = await startRig();
  await rig.moveApp('background');
  await drive(rig, 10 * SECOND);

  rig.server.moveRide({ ...RIDE, status: 'assigned' });
  expect(await drive(rig, 33 * SECOND)).toEqual([5, 5]);
  expect(rig.read(selectActiveJob).status).toBe('assigned');
  expect(rig.location.shift.start).toHaveBeenCalledTimes(1);
  expect(rig.location.shift.stop).not.toHaveBeenCalled();
});

test('fixes that arrive out of order never move the car back', async () => {
  const rig = await startRig({ rideStatus: 'en_route' });
  const now = Date.now();
  await rig.deliver([fixAt(now, 5.83), fixAt(now - SECOND, 5.82)]);
  await drive(rig, 20 * SECOND, { fix: () => fixAt(now - MINUTE, 5.81) });

  expect(rig.server.sent('location')).toEqual([]);
  expect(rig.read(selectPosition).lat).toBe(5.83);
});

test.each([-HOUR, HOUR])('a clock that jumps by %i ms does not freeze the car', async (jumpMs) => {
  const rig = await startRig({ rideStatus: 'en_route' });
  await drive(rig, 5 * SECOND);
  rig.movePhoneClock(jumpMs);
  expect((await drive(rig, 25 * SECOND)).slice(0, 2)).toEqual([5, 5]);
});

test('after ten minutes offline the newest fix goes first, with no backlog', async () => {
  const rig = await startRig();
  rig.server.reachable = false;
  await drive(rig, 10 * MINUTE, { everyMs: 5 * SECOND });

  rig.server.reachable = true;
  await drive(rig, 10 * SECOND, { fix: () => fixAt(Date.now(), 5.85) });
  expect(rig.server.sent('location')).toMatchObject([{ body: { lat: 5.85 } }]);
});

test('updates that deliver nothing warn the driver, until a fix comes', async () => {
  const rig = await startRig();
  expect(rig.notifications.setAlarm).toHaveBeenCalledTimes(1);
  await pass(MINUTE);
  expect(rig.read(selectLocationSilent)).toBe(true);

  await drive(rig, SECOND);
  expect(rig.read(selectLocationSilent)).toBe(false);
  expect(rig.notifications.setAlarm).toHaveBeenCalledTimes(2);
});

test('updates that fail to start warn the driver at once', async () => {
  const rig = await startRig();
  rig.location.shift.start.mockRejectedValueOnce(new Error('Location services are off'));
  await rig.restart();
  expect(rig.read(selectLocationSilent)).toBe(true);
});

test('ending the shift stops the updates, and stray fixes stay on the phone', async () => {
  const rig = await startRig();
  await rig.app.driver.shift.end();
  await pass();
  expect(rig.location.shift.stop).toHaveBeenCalled();
  expect(rig.notifications.clearAlarm).toHaveBeenCalled();

  await drive(rig, MINUTE);
  expect(rig.server.sent('location')).toEqual([]);

  await rig.app.driver.shift.start();
  expect(await drive(rig, 35 * SECOND)).toEqual([30]);
});

test('a locked phone stops as soon as it learns that its shift was ended', async () => {
  const rig = await startRig();
  await rig.moveApp('background');
  rig.server.shift.onShift = false;

  await drive(rig, 2 * MINUTE);
  expect(rig.server.sent('location')).toHaveLength(1);
  expect(rig.location.shift.stop).toHaveBeenCalled();
});

test('a locked phone whose session is revoked stops the updates and alerts once', async () => {
  const rig = await startRig();
  await rig.restart('background');
  rig.server.refusals.location = [401, 'signed_out'];
  await drive(rig, 3 * SECOND);
  expect(rig.location.shift.stop).toHaveBeenCalled();
  expect(rig.notifications.alert.mock.calls).toMatchObject([
    [{ title: 'You have been signed out' }],
  ]);
});

test.each([
  [0, 1],
  [MINUTE, 0],
])('a session revoked %i ms after the shift has ended gives %i alerts', async (ms, alerts) => {
  const rig = await startRig();
  rig.app.driver.shift.receive({ shift: { onShift: false } });
  await pass(ms);
  await rig.app.session.end('expiry');
  expect(rig.notifications.alert).toHaveBeenCalledTimes(alerts);
});

test('woken with no screen, the app reports; it restarts updates only once opened', async () => {
  const rig = await startRig();
  rig.location.shift.start.mockClear();
  await rig.restart('background');
  expect(await drive(rig, 35 * SECOND)).toEqual([30]);
  expect(rig.location.shift.start).not.toHaveBeenCalled();

  await rig.moveApp('active');
  expect(rig.location.shift.start).toHaveBeenCalledTimes(1);
});

test('updates resume after a restart with no signal', async () => {
  const rig = await startRig();
  await pass(5 * SECOND);
  rig.location.shift.start.mockClear();
  rig.server.reachable = false;
  await rig.restart();
  expect(rig.location.shift.start).toHaveBeenCalledTimes(1);
});

test('a keychain that fails for a moment does not end the tracking', async () => {
  const rig = await startRig();
  const locked = new Error('Keychain is locked');
  rig.secureStorage.get.mockRejectedValueOnce(locked).mockRejectedValueOnce(locked);
  await rig.restart('background');

  await drive(rig, 2 * SECOND);
  expect(rig.location.shift.stop).not.toHaveBeenCalled();
  expect(rig.server.sent('location')).toHaveLength(1);
});

test('with its timers stopped, a locked phone sends the outbox behind the next fix', async () => {
  const rig = await startRig({ rideStatus: 'awaiting_payment' });
  rig.server.refusals.payment = [503, 'unavailable'];
  rig.app.driver.trip.confirmPayment(RIDE.id);
  await rig.moveApp('background');
  stopTimers();

  rig.server.refusals = {};
  await rig.deliver([fixAt(Date.now())]);
  expect(rig.server.ride.status).toBe('completed');
});
