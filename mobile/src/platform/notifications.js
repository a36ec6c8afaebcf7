import { REQUEST_TIMEOUT_MS, SECOND } from '@tyari/common/limits.js';
import en from '@tyari/common/locales/en/phone.js';
import nl from '@tyari/common/locales/nl/phone.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { phoneLanguage } from './phoneLanguage.js';
import { withTimeout } from './withTimeout.js';

const ALARM_ID = 'driver-alarm';
const RING_ID = 'driver-ring';
// Removing a notification stops its sound, so this outlasts the sound.
const RING_SHOWN_MS = 4 * SECOND;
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
let ringTimer;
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
  const words = { en, nl }[phoneLanguage()];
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

/** Android users can also switch off or silence one channel. */
async function isAllowed() {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted || Platform.OS !== 'android') return granted;
  const channel = await Notifications.getNotificationChannelAsync('driver-alerts');
  return !channel || channel.importance >= Notifications.AndroidImportance.DEFAULT;
}

const alert = (words, identifier) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: urgently(words),
    trigger: { channelId: 'driver-alerts' },
  });

async function ringOnAlertsChannel(words) {
  clearTimeout(ringTimer);
  await alert(words, RING_ID);
  ringTimer = setTimeout(() => Notifications.dismissNotificationAsync(RING_ID), RING_SHOWN_MS);
}

async function playChime() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  chime ??= createAudioPlayer(require('../../assets/ride_alert.wav'));
  await chime.seekTo(0);
  chime.play();
}

/** Pushes, and the sounds and alerts that the app makes itself. `words` is `{ title, body }`. */
export const notifications = {
  /**
   * Asks for permission, at most once a launch. Resolves with `{ token, platform }`, or with null
   * if refused. Rejects if the push service gives no token in time.
   */
  async register() {
    // Android shows no permission prompt until the app has a channel.
    if (Platform.OS === 'android') await createChannels();
    if (!(await askOnce())) return null;
    const { data } = await withTimeout(
      Notifications.getExpoPushTokenAsync(),
      REQUEST_TIMEOUT_MS,
      () => Promise.reject(new Error('No push token in time')),
    );
    return { token: data, platform: Platform.OS };
  },

  /** Resolves with whether the phone's settings let a driver's alerts sound. It never prompts. */
  isAllowed,

  /**
   * Calls `listener({ event, rideId })` for each tapped push, the one that launched the app
   * included. Returns a function to stop.
   */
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
  async ring(words) {
    Vibration.vibrate(ALERT_VIBRATION);
    // In the background the push makes the sound.
    if (AppState.currentState === 'background') return;
    // Android plays the chime at media volume, which is often zero, and the channel at alarm volume.
    if (Platform.OS === 'android' && (await isAllowed())) await ringOnAlertsChannel(words);
    else await playChime();
  },

  /** Tells the driver at once, on a locked phone too. */
  alert,

  /** An alert after `seconds`, even if the app has been killed. Setting it again postpones it. */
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
