import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from '../../src/platform/secureStorage.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('the session stays readable on a locked iPhone', async () => {
  await secureStorage.set('session', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', { keychainAccessible: 1 });
});
