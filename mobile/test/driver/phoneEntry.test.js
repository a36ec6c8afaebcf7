import '../platform/mapboxNative.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Modal } from 'react-native';
import { pass, RIDE } from './driverRig.js';
import { createScriptedServer } from './scriptedServer.js';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'http://127.0.0.1', mapboxToken: 'pk.example' } },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) =>
    key === 'session'
      ? JSON.stringify({ token: 'ravi', user: { id: 'ravi', role: 'driver' } })
      : null,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async () => {},
}));
jest.mock('expo-audio', () => ({}));
jest.mock('@sentry/react-native', () => ({}));

const pickup = { lat: 5.82, lng: -55.15, label: 'Waterkant' };
const dropoff = { lat: 5.81, lng: -55.2, label: 'Hermitage Mall' };

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const wait = () => act(() => pass(SECOND));

test('the production entry takes a driver through a ride on native components', async () => {
  jest.useFakeTimers();
  const server = createScriptedServer();
  server.shift.startedAt = new Date().toISOString();
  server.shift.summary = { rides: 0, distanceKm: '0.00', cardTotal: '0.00' };
  server.moveRide({
    ...RIDE,
    status: 'en_route',
    statusAt: server.shift.startedAt,
    rider: { firstName: 'Anjali' },
    pickup,
    dropoff,
    routeGeometry: encodeRoute([pickup, dropoff]),
  });
  server.socketsBlocked = true;
  AppState.currentState = 'active';
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.startLocationUpdatesAsync.mockResolvedValue();

  require('../../index.js');
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await wait();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

  const [, runTask] = defineTask.mock.lastCall;
  const coords = { latitude: pickup.lat, longitude: pickup.lng };
  await act(() => runTask({ data: { locations: [{ timestamp: Date.now(), coords }] } }));
  expect(server.sent('location')).toMatchObject([{ body: { lat: pickup.lat, lng: pickup.lng } }]);

  // iOS would refuse a second modal while the first one closes.
  press('More');
  const modal = screen.UNSAFE_getByType(Modal).instance;
  press('Cancel ride');
  expect(screen.getByText('Why cancel this ride?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  press('Keep ride');

  for (const name of [
    'Arrived',
    'Start trip',
    'End trip',
    'Yes, end it here',
    'Card payment approved',
  ]) {
    await wait();
    await wait();
    press(name);
  }
  await wait();
  expect(screen.getByText('Payment of $12.06 recorded')).toBeOnTheScreen();
});
