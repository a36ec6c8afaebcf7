import { FIX_EVERY_MS, SECOND } from '@tyari/common/limits.js';
import { PALETTE } from '@tyari/common/palette.js';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const SHIFT_TASK = 'shift-location';
const GOOD_ENOUGH = { maxAge: 15 * SECOND, requiredAccuracy: 50 };
const FIRST_FIX_WITHIN_MS = 20 * SECOND;
const WATCH_EVERY_METRES = 10;
const MOVING_METRES_PER_SECOND = 1;

const toPoint = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

function toFix(reading) {
  const { heading, speed } = reading.coords;
  // At a standstill Android reports north, and iOS reports -1.
  const hasHeading = heading >= 0 && speed >= MOVING_METRES_PER_SECOND;
  return { ...toPoint(reading), heading: hasHeading ? heading : null, takenAt: reading.timestamp };
}

let onShiftFixes;

// The system may start the app for this task alone, so it has to exist once the bundle has loaded.
defineTask(SHIFT_TASK, async ({ data }) => {
  if (data?.locations?.length) await onShiftFixes(data.locations.map(toFix));
});

/** Indoors, the system's own call may never answer. */
function freshReading() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), FIRST_FIX_WITHIN_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** `granted`, `denied`, `undetermined` or `approximate`, which is a kilometre or more off. */
function toPermission({ status, android, ios }) {
  const approximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && approximate ? 'approximate' : status;
}

export const location = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async current() {
    const known = await Location.getLastKnownPositionAsync(GOOD_ENOUGH);
    return toPoint(known ?? (await freshReading()));
  },

  watch(listener) {
    const watching = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: WATCH_EVERY_METRES },
      (reading) => listener(toPoint(reading)),
      // With location switched off there is nothing to hear, and `current` reports that.
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  /** Android offers the driver's own choice of app. iOS has no such link, so two are tried. */
  openDirections({ lat, lng }) {
    const spot = `${lat},${lng}`;
    if (Platform.OS === 'android') return Linking.openURL(`geo:${spot}?q=${spot}`);
    return Linking.openURL(`comgooglemaps://?daddr=${spot}&directionsmode=driving`).catch(() =>
      Linking.openURL(`maps://?daddr=${spot}&dirflg=d`),
    );
  },

  /** Updates that go on with the phone locked. A fix is `{ lat, lng, heading, takenAt }`. */
  shift: {
    onFixes(handler) {
      onShiftFixes = handler;
    },

    /** Android refuses this in the background, so one rate serves the whole shift. */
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

    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK)) {
        await Location.stopLocationUpdatesAsync(SHIFT_TASK);
      }
    },
  },
};
