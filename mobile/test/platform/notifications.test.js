import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { notifications } from '../../src/platform/notifications.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'nl-SR' }] }));

const tapOn = (data) => ({ notification: { request: { content: { data } } } });

test('Android gets its channels and then one prompt, and a token once it is allowed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { getPermissionsAsync, requestPermissionsAsync, setNotificationChannelAsync } =
    Notifications;
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  requestPermissionsAsync.mockImplementation(async () => {
    expect(setNotificationChannelAsync.mock.calls).toMatchObject([
      ['ride-updates', { name: 'Berichten over je rit' }],
      ['driver-alerts', { sound: 'ride_alert.wav' }],
    ]);
    return { granted: false };
  });

  expect([await notifications.register(), await notifications.register()]).toEqual([null, null]);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);

  getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[a]' });
  expect(await notifications.register()).toEqual({
    token: 'ExponentPushToken[a]',
    platform: 'android',
  });
});

test('the push that launched the app is heard, and so are later ones', () => {
  const [first, second] = ['a', 'b'].map((rideId) => ({ event: 'driver_arrived', rideId }));
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn(first));

  notifications.onOpened(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  onTap(tapOn(second));
  onTap(tapOn(undefined));

  expect(listener.mock.calls).toEqual([[first], [second]]);
});

test('ringing sounds on a silenced phone, and the push behind it keeps quiet', async () => {
  const player = { seekTo: jest.fn(), play: () => (player.playing = true) };
  createAudioPlayer.mockReturnValue(player);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });

  await notifications.ring();
  expect(Vibration.vibrate).toHaveBeenCalled();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(await handleNotification()).toMatchObject({ shouldPlaySound: false });
});
