import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { location } from '../../src/platform/location.js';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[taskName, runTask]] = defineTask.mock.calls;
const reading = (coords) => ({
  timestamp: 7,
  coords: { latitude: 5.800000412345, longitude: -55.099999876543, accuracy: 12, ...coords },
});

test('the task hands over fixes, with a heading only for a moving car', async () => {
  const handler = jest.fn();
  location.shift.onFixes(handler);
  const locations = [
    { heading: 90, speed: 8 },
    { heading: 0, speed: 0 },
    { heading: -1, speed: 8 },
  ].map(reading);

  await runTask({ data: null, error: { message: 'Location unknown' } });
  await runTask({ data: { locations } });

  const fixes = [90, null, null].map((heading) => ({
    lat: 5.8,
    lng: -55.1,
    accuracy: 12,
    takenAt: 7,
    heading,
  }));
  expect(handler.mock.calls).toEqual([[fixes]]);
});

test('shift updates run as a foreground service, and go on while the car stands still', async () => {
  await location.shift.start({ title: 'On shift', body: 'Sharing' });
  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    {
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On shift', notificationBody: 'Sharing' },
    },
  ]);
});

test('only running updates are stopped, since the library throws otherwise', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await location.shift.stop();
  await location.shift.stop();
  expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual([[taskName]]);
});

test.each([
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'undetermined', canAskAgain: true, ios: { accuracy: 'reduced' } }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission %j counts as %s', async (answer, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await location.permission()).toBe(permission);
});

test('an expired "Only this time" is asked for again, but a refusal of that prompt stands', async () => {
  const lapsed = { status: 'denied', canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue(lapsed);
  expect(await location.permission()).toBe('undetermined');

  Location.requestForegroundPermissionsAsync.mockResolvedValue(lapsed);
  expect(await location.requestPermission()).toBe('denied');
  expect(await location.permission()).toBe('denied');
});

test("a request that hangs holds the system's job for one second", async () => {
  jest.useFakeTimers();
  location.shift.onFixes(() => new Promise(() => {}));
  const finished = jest.fn();
  runTask({ data: { locations: [reading()] } }).then(finished);

  await jest.advanceTimersByTimeAsync(999);
  expect(finished).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(finished).toHaveBeenCalled();
});

test('a position that never comes is an error, not an endless wait', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const refused = expect(location.current()).rejects.toThrow('No position');
  await jest.runAllTimersAsync();
  await refused;
});

test('a watch that is stopped before it has begun is still removed', async () => {
  const removed = new Promise((resolve) => {
    Location.watchPositionAsync.mockResolvedValue({ remove: () => resolve(true) });
  });
  location.watch(jest.fn())();
  expect(await removed).toBe(true);
});

test("directions open the driver's own app on Android, and fall back to Apple's on iOS", async () => {
  const spot = { lat: 5.8, lng: -55.1 };
  Linking.openURL.mockRejectedValueOnce(new Error('Not installed'));
  await location.openDirections(spot);
  expect(Linking.openURL).toHaveBeenLastCalledWith('maps://?daddr=5.8,-55.1&dirflg=d');

  jest.replaceProperty(Platform, 'OS', 'android');
  await location.openDirections(spot);
  expect(Linking.openURL).toHaveBeenLastCalledWith('geo:5.8,-55.1?q=5.8,-55.1');
});
