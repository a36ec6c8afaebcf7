import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { Platform } from 'react-native';
import { createApp } from '../../src/createApp.js';
import { todayQuery } from '../../src/services/driver/queries.js';
import { pass, startRig } from './driverRig.js';

const wait = (ms = SECOND) => act(() => pass(ms));

async function press(role, name) {
  await wait();
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function openApp({
  onShift = true,
  permission = 'granted',
  register = async () => null,
} = {}) {
  const rig = await startRig();
  Object.assign(rig.server.shift, {
    onShift,
    vehicle: { model: 'BYD Dolphin', plate: 'PE 1001', colour: 'White' },
    summary: { rides: 0, distanceKm: '0.00', cardTotal: '0.00' },
  });
  rig.location.permission = async () => permission;
  rig.location.requestPermission = jest.fn(async () => (permission = 'granted'));
  Object.assign(rig.notifications, { register, isAllowed: async () => true, onOpened() {} });
  await rig.restart();
  const App = createApp(rig.app);
  render(<App />);
  await wait();
  await wait();
  return rig;
}

test("a driver reads who sees their location before the system's prompt, and may decline", async () => {
  const rig = await openApp({ onShift: false, permission: 'undetermined' });
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await press('switch', 'Start shift');
  expect(screen.getByText(/Dispatch sees where your car is/)).toBeOnTheScreen();
  expect(screen.getByText(/goes on with the phone locked/)).toBeOnTheScreen();
  await press('button', 'Not now');
  expect(rig.location.requestPermission).not.toHaveBeenCalled();
  android.restore();

  await press('switch', 'Start shift');
  await press('button', 'Continue');
  expect(rig.location.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('a failed push registration is shown, reported once and retried', async () => {
  const failure = new Error('No Play services');
  const register = jest.fn().mockRejectedValue(failure);
  const rig = await openApp({ onShift: true, permission: 'granted', register });
  await wait(5 * SECOND);
  expect(screen.getByText('Notifications are not working')).toBeOnTheScreen();
  expect(screen.getByText('Keep Tyari open to hear a new ride.')).toBeOnTheScreen();
  expect(rig.crashReporter.report.mock.calls).toEqual([[failure]]);

  register.mockResolvedValue({ token: 'ExponentPushToken[a]', platform: 'android' });
  await wait(MINUTE / 2);
  expect(rig.server.sent('device-token')).toHaveLength(1);
  expect(screen.queryByText('Notifications are not working')).toBeNull();
  expect(screen.getByText('Your phone rings for a new ride.')).toBeOnTheScreen();
});

test('the battery dialog cannot be cancelled once the shift is being started', async () => {
  const rig = await openApp({ onShift: false });
  let found;
  rig.location.current = () => new Promise((resolve) => (found = resolve));
  await press('switch', 'Start shift');
  await press('button', '80%');
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();

  found({ lat: 5.8, lng: -55.1 });
  await wait();
  expect(screen.getByText('Battery 80%')).toBeOnTheScreen();
});

test('a silent alarm that waits for a signal leaves the status as it was', async () => {
  const rig = await openApp();
  rig.server.refusals.alarms = [503, 'unavailable'];
  fireEvent(screen.getByRole('button', { name: /Silent alarm/ }), 'longPress');
  await wait(5 * SECOND);
  expect(screen.getByRole('button', { name: /waiting to be sent/ })).toBeOnTheScreen();
  expect(screen.getByText('Ready for rides')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('Today says when it could not be refreshed', async () => {
  const rig = await openApp();
  const day = { rides: [], asOf: Date.now() };
  rig.app.queryClient.setQueryData(todayQuery(rig.app).queryKey, day, { updatedAt: 1 });
  rig.server.refusals.today = [500, 'server_error'];
  await press('button', /Today/);
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('Today lists a charge for a lost ride among the rides, by its time', async () => {
  const rig = await openApp();
  const at = (hour) => `2027-01-15T${hour}:00:00.000Z`;
  const paidRide = (hour) => ({
    id: `ride-${hour}`,
    status: 'completed',
    fare: '5.00',
    payment: { state: 'taken', confirmedAt: at(hour), approvalRef: `${hour}00` },
  });
  const charge = { state: 'taken', at: at(11), charged: '12.06', refunded: '0.00' };
  rig.app.queryClient.setQueryData(todayQuery(rig.app).queryKey, {
    rides: [paidRide(12), paidRide(10)],
    replacedCarCharges: [{ rideId: 'ride-11', approvalRef: '1100', charge }],
    summary: rig.server.shift.summary,
    asOf: Date.now(),
  });
  rig.server.reachable = false;
  await press('button', /Today/);

  expect(screen.getAllByText(/Ref\./).map(({ props }) => props.children)).toEqual([
    'Ref. 1200',
    'Ref. 1100 · Charge recorded',
    'Ref. 1000',
  ]);
  expect(screen.getByText('$12.06')).toBeOnTheScreen();
});

test('a break that turns out to have gone through no longer asks for another try', async () => {
  const { server } = await openApp();
  const hearPause = (pause) =>
    act(() => server.tell({ type: 'shift.state', shift: { ...server.shift, pause } }));
  server.refusals.shift = [503, 'unavailable'];
  await press('button', 'Break');
  expect(screen.getByText(/try again/)).toBeOnTheScreen();

  for (const pause of ['break', null]) {
    hearPause(pause);
    await wait();
    expect(screen.queryByText(/try again/)).toBeNull();
  }
});

test('Keep working is not offered once the shift is known to have ended', async () => {
  const rig = await openApp();
  const { shift } = rig.app.driver;
  rig.server.reachable = false;
  await act(shift.end);
  await wait();
  expect(screen.getByRole('button', { name: 'Keep working' })).toBeOnTheScreen();

  await act(async () => shift.receive({ shift: { ...rig.server.shift, onShift: false } }));
  await wait();
  expect(screen.queryByRole('button', { name: 'Keep working' })).toBeNull();
  expect(screen.getByText('Off shift')).toBeOnTheScreen();
});
