import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/createApp.js';
import { startCrashReporter } from './src/platform/crashReporter.js';
import { location } from './src/platform/location.js';
import { Map, MapMarker, setUpMapbox } from './src/platform/Map.js';
import { notifications } from './src/platform/notifications.js';
import { secureStorage } from './src/platform/secureStorage.js';
import { sharing } from './src/platform/sharing.js';
import { createServices } from './src/services/createServices.js';

const { serverUrl, mapboxToken, sentryDsn } = Constants.expoConfig.extra;

if (!serverUrl || !mapboxToken) {
  throw new Error('Set SERVER_URL and MAPBOX_TOKEN in mobile/.env. See docs/phone-builds.md.');
}

const crashReporter = startCrashReporter(sentryDsn);
setUpMapbox(mapboxToken).catch(crashReporter.report);

const services = createServices({
  serverUrl,
  Map,
  MapMarker,
  secureStorage,
  location,
  notifications,
  sharing,
  crashReporter,
});

registerRootComponent(createApp(services));
