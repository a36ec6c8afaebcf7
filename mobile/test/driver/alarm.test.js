import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { selectAlarmSentAt, selectAlarmWaiting } from '../../src/store/driverSlice.js';
import { pass, RIDE, startRig } from './driverRig.js';

test('with no signal, an alarm outlives a restart and then goes once, first and in silence', async () => {
  const rig = await startRig({ rideStatus: 'arrived' });
  await rig.deliver([{ lat: 5.81, lng: -55.16, accuracy: 5, takenAt: Date.now() }]);
  rig.server.reachable = false;
  await rig.app.driver.trip.advance(RIDE.id, 'in_progress');
  rig.app.driver.outbox.raiseAlarm();
  rig.app.driver.outbox.raiseAlarm();
  await pass(MINUTE);
  await rig.restart();
  expect([rig.read(selectAlarmWaiting), rig.read(selectAlarmSentAt)]).toEqual([true, null]);

  rig.server.refusals.status = [503, 'unavailable'];
  rig.server.reachable = true;
  await pass(40 * SECOND);

  const sent = rig.server.sent('POST /alarms');
  expect(sent).toMatchObject([{ body: { lat: 5.81, lng: -55.16 }, key: expect.any(String) }]);
  expect(sent[0].body.ageMs).toBeGreaterThanOrEqual(MINUTE);
  expect([rig.read(selectAlarmWaiting), rig.read(selectAlarmSentAt)]).toEqual([false, sent[0].at]);
  expect(rig.notifications.ring).not.toHaveBeenCalled();
});

test('a refused alarm never shows as sent', async () => {
  const rig = await startRig();
  rig.server.refusals.alarms = [409, 'not_on_shift'];
  rig.app.driver.outbox.raiseAlarm();
  await pass(SECOND);
  expect([rig.read(selectAlarmWaiting), rig.read(selectAlarmSentAt)]).toEqual([false, null]);
});
