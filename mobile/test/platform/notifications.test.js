import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { notifications } from '../../src/platform/notifications.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'nl-SR' }] }));

const WORDS = { title: 'Tyari', body: 'Look' };
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
const player = { seekTo: jest.fn(), play: () => (player.playing = true) };
createAudioPlayer.mockReturnValue(player);
beforeEach(() => {
  player.playing = false;
});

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

test('the push that launched the app is reported, and so are later ones', () => {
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

test('ringing sounds on a silenced iPhone, and the push behind it keeps quiet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });

  await notifications.ring(WORDS);
  expect(Vibration.vibrate).toHaveBeenCalled();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(await handleNotification()).toMatchObject({ shouldPlaySound: false });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  const setChannel = (importance) =>
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance[importance],
    });

  test('ringing uses the alerts channel, lets the push sound, and leaves nothing behind', async () => {
    setChannel('MAX');
    await notifications.ring(WORDS);

    const [ring] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(ring).toMatchObject({
      content: { ...WORDS, sound: 'ride_alert.wav' },
      trigger: { channelId: 'driver-alerts' },
    });
    expect(await handleNotification()).toMatchObject({ shouldPlaySound: true });
    await jest.runAllTimersAsync();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(ring.identifier);
  });

  test.each(['NONE', 'LOW'])(
    'a channel set to %s counts as refused, so the chime plays',
    async (level) => {
      setChannel(level);
      expect(await notifications.isAllowed()).toBe(false);
      await notifications.ring(WORDS);
      expect(player.playing).toBe(true);
    },
  );

  test('a push token that never comes is an error', async () => {
    Notifications.getExpoPushTokenAsync.mockReturnValue(new Promise(() => {}));
    const failed = expect(notifications.register()).rejects.toThrow('No push token');
    await jest.runAllTimersAsync();
    await failed;
  });
});
