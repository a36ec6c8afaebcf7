import { roundPoint } from '@tyari/common/geo.js';
import { FIX_EVERY_MS, SECOND } from '@tyari/common/limits.js';
import { PALETTE } from '@tyari/common/palette.js';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { withTimeout } from './withTimeout.js';

const SHIFT_TASK = 'shift-location';
const GOOD_ENOUGH = { maxAge: 15 * SECOND, requiredAccuracy: 50 };
const FIRST_FIX_WITHIN_MS = 20 * SECOND;
// Android 16 allows an app's jobs about 20 minutes an hour, and each of the hour's 720 fixes is a
// job. A request that takes longer goes on without it, under the shift's foreground service.
const LONGEST_JOB_MS = SECOND;
const WATCH_EVERY_METRES = 10;
const MOVING_METRES_PER_SECOND = 1;

// The system gives fifteen digits, which would travel on to the rider every five seconds.
const toPoint = ({ coords }) => roundPoint({ lat: coords.latitude, lng: coords.longitude });

function toFix(reading) {
  const { heading, speed, accuracy } = reading.coords;
  // At a standstill Android reports north, and iOS reports -1.
  const hasHeading = heading >= 0 && speed >= MOVING_METRES_PER_SECOND;
  return {
    ...toPoint(reading),
    heading: hasHeading ? heading : null,
    accuracy,
    takenAt: reading.timestamp,
  };
}

let onShiftFixes;
let refusedSinceLaunch = false;

// The system may start the app for this task alone, so it has to exist once the bundle has loaded.
defineTask(SHIFT_TASK, async ({ data }) => {
  if (!data?.locations?.length) return;
  await withTimeout(onShiftFixes(data.locations.map(toFix)), LONGEST_JOB_MS);
});

/** Indoors, the system's own call may never answer. */
const freshReading = () =>
  withTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    FIRST_FIX_WITHIN_MS,
    () => Promise.reject(new Error('No position in time')),
  );

function toPermission({ status, canAskAgain, android, ios }) {
  if (status === 'granted') {
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : status;
  }
  // Android also says "denied" once "Only this time" has run out.
  return canAskAgain && !refusedSinceLaunch ? 'undetermined' : 'denied';
}

/** Where the phone is. A point is `{ lat, lng }`. */
export const location = {
  /**
   * Resolves with `granted`, `approximate` (a kilometre or more off), `denied`, or `undetermined`
   * when the user should be asked. It never prompts.
   */
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  /** Shows the system's prompt, if the system still will, and resolves as `permission` does. */
  async requestPermission() {
    const answer = await Location.requestForegroundPermissionsAsync();
    refusedSinceLaunch = answer.status !== 'granted';
    return toPermission(answer);
  },

  /** Opens this app's page in the phone's settings. */
  openSettings: () => Linking.openSettings(),

  /**
   * Resolves with a recent point and its `accuracy` in metres. Rejects with location off or refused,
   * or after 20 seconds.
   */
  async current() {
    const reading =
      (await Location.getLastKnownPositionAsync(GOOD_ENOUGH)) ?? (await freshReading());
    return { ...toPoint(reading), accuracy: reading.coords.accuracy };
  },

  /** Calls `listener(point)` as the phone moves, with the app open. Returns a function to stop. */
  watch(listener) {
    const watching = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: WATCH_EVERY_METRES },
      (reading) => listener(toPoint(reading)),
      // With location switched off there are no updates, and `current` reports that.
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  /**
   * Opens a navigation app, and rejects if there is none. Android offers the driver's own choice.
   * iOS has no such link, so two are tried.
   */
  openDirections({ lat, lng }) {
    const spot = `${lat},${lng}`;
    if (Platform.OS === 'android') return Linking.openURL(`geo:${spot}?q=${spot}`);
    return Linking.openURL(`comgooglemaps://?daddr=${spot}&directionsmode=driving`).catch(() =>
      Linking.openURL(`maps://?daddr=${spot}&dirflg=d`),
    );
  },

  /** Updates that go on with the phone locked. A fix is `{ lat, lng, heading, accuracy, takenAt }`. */
  shift: {
    /** Sets the one async `handler(fixes)`. Call it while the bundle loads. Calls can overlap. */
    onFixes(handler) {
      onShiftFixes = handler;
    },

    /**
     * `title` and `body` are for Android's ongoing notification. Android refuses this call in the
     * background, so one rate serves the whole shift.
     */
    start: ({ title, body }) =>
      Location.startLocationUpdatesAsync(SHIFT_TASK, {
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: FIX_EVERY_MS.onRide,
        // Without these two a parked car goes silent.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: PALETTE.light.primary,
        },
      }),

    /** Also stops updates that an earlier run of the app started. Safe to repeat. */
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK)) {
        await Location.stopLocationUpdatesAsync(SHIFT_TASK);
      }
    },
  },
};
