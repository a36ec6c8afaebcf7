import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { selectKeptFixes } from '../../src/store/driverSlice.js';
import { pass, RIDE, startRig } from './driverRig.js';

/** Delivers a fix every 5 s, and gives their times by the server's clock. */
async function drive(rig, forMs, lat = 5.8) {
  const times = [];
  for (let elapsed = 0; elapsed < forMs; elapsed += 5 * SECOND) {
    await pass(5 * SECOND);
    times.push(new Date(rig.server.now()).toISOString());
    await rig.deliver([{ lat, lng: -55.1, accuracy: 9, takenAt: Date.now() }]);
  }
  return times;
}

const lateFixes = (rig) => rig.server.sent('track').flatMap(({ body }) => body.fixes);

test('the part without signal outlives a restart, and follows the live fix and the taps', async () => {
  const rig = await startRig({ rideStatus: 'arrived' });
  rig.movePhoneClock(-HOUR);
  await drive(rig, 5 * SECOND, 5.81);
  rig.server.reachable = false;
  await rig.app.driver.trip.advance(RIDE.id, 'in_progress');
  const times = await drive(rig, 10 * MINUTE);
  await rig.restart('background');

  Object.assign(rig.server, { reachable: true, calls: [] });
  await rig.deliver([{ lat: 5.85, lng: -55.1, takenAt: Date.now() }]);
  const calls = rig.server.calls.filter(({ name }) => name.startsWith('POST'));
  expect(calls).toMatchObject([
    { name: 'POST /driver/location', body: { lat: 5.85 } },
    { name: 'POST /rides/ride-1/status', body: { lat: 5.81, lng: -55.1, accuracy: 9 } },
    { name: 'POST /rides/ride-1/track' },
    { name: 'POST /rides/ride-1/track' },
  ]);
  expect(lateFixes(rig)).toEqual(times.map((at) => ({ lat: 5.8, lng: -55.1, accuracy: 9, at })));
  expect(rig.read(selectKeptFixes)).toEqual([]);
});

test('nothing is kept before "On my way", or after the payment', async () => {
  const offered = await startRig({ rideStatus: 'assigned' });
  offered.server.reachable = false;
  await drive(offered, 30 * SECOND);
  expect(offered.read(selectKeptFixes)).toEqual([]);

  const rig = await startRig({ rideStatus: 'awaiting_payment' });
  rig.server.reachable = false;
  await drive(rig, 10 * SECOND);
  rig.app.driver.trip.confirmPayment(RIDE.id);
  await drive(rig, MINUTE);
  expect(rig.read(selectKeptFixes)).toHaveLength(2);
});

test('it is retried until the server has it, also after the shift has ended', async () => {
  const rig = await startRig({ rideStatus: 'awaiting_payment' });
  rig.server.reachable = false;
  await drive(rig, 15 * SECOND);
  rig.app.driver.trip.confirmPayment(RIDE.id);
  await rig.app.driver.shift.end();

  Object.assign(rig.server, { reachable: true, refusals: { track: [503, 'unavailable'] } });
  await pass(2 * MINUTE);
  expect(rig.read(selectKeptFixes)).toHaveLength(3);
  Object.assign(rig.server, { refusals: {}, calls: [] });
  await pass(2 * MINUTE);
  expect(lateFixes(rig)).toHaveLength(3);
  expect(rig.read(selectKeptFixes)).toEqual([]);
});

test('a tap long after the last fix goes without a position', async () => {
  const rig = await startRig({ rideStatus: 'en_route' });
  await drive(rig, 5 * SECOND);
  await pass(30 * SECOND);
  await rig.app.driver.trip.advance(RIDE.id, 'arrived');
  await pass();
  expect(rig.server.sent('status')[0].body).toEqual({ status: 'arrived', ageMs: 0 });
});
