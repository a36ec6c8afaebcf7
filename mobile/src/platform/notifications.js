import { pickLanguage } from '@tyari/common/i18n.js';
import en from '@tyari/common/locales/en/phone.js';
import nl from '@tyari/common/locales/nl/phone.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';

const ALARM_ID = 'driver-alarm';
const ALERT_SOUND = 'ride_alert.wav';
const ALERT_VIBRATION = [0, 500, 200, 500, 200, 500];

const CHANNELS = {
  'ride-updates': { importance: Notifications.AndroidImportance.HIGH },
  'driver-alerts': {
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: ALERT_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALERT_VIBRATION,
  },
};

let chime;
let hasAsked = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: !chime?.playing,
    shouldSetBadge: false,
  }),
});

async function createChannels() {
  const words = { en, nl }[pickLanguage(getLocales().map((locale) => locale.languageTag))];
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, { name: words.channels[id], ...channel });
  }
}

async function askOnce() {
  // `status` is no guide: Android says "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

const urgently = ({ title, body }) => ({
  title,
  body,
  sound: ALERT_SOUND,
  interruptionLevel: 'timeSensitive',
});

export const notifications = {
  async register() {
    // Android shows no permission prompt until the app has a channel.
    if (Platform.OS === 'android') await createChannels();
    if (!(await askOnce())) return null;
    const { data } = await Notifications.getExpoPushTokenAsync();
    return { token: data, platform: Platform.OS };
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  onOpened(listener) {
    function open(response) {
      Notifications.clearLastNotificationResponse();
      const { data } = response.notification.request.content;
      if (data?.rideId) listener(data);
    }

    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  /** Calls the driver, also on a silenced phone or with notifications refused. */
  async ring() {
    Vibration.vibrate(ALERT_VIBRATION);
    // In the background the push makes the sound.
    if (AppState.currentState === 'background') return;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    chime ??= createAudioPlayer(require('../../assets/ride_alert.wav'));
    await chime.seekTo(0);
    chime.play();
  },

  /** Tells the driver at once, on a locked phone too. */
  alert: (words) =>
    Notifications.scheduleNotificationAsync({
      content: urgently(words),
      trigger: { channelId: 'driver-alerts' },
    }),

  /** The system shows it, even if the app has been killed. Setting it again puts it off. */
  setAlarm: ({ seconds, ...words }) =>
    Notifications.scheduleNotificationAsync({
      identifier: ALARM_ID,
      content: urgently(words),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        channelId: 'driver-alerts',
        seconds,
      },
    }),

  clearAlarm: () => Notifications.cancelScheduledNotificationAsync(ALARM_ID),
};
