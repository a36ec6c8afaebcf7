const en = require('@tyari/common/locales/en/phone.js').default;
const nl = require('@tyari/common/locales/nl/phone.js').default;
const { PALETTE } = require('@tyari/common/palette.js');
const { version } = require('./package.json');

const { env } = process;
const forStore = env.APP_VARIANT === 'store';
const identifier = forStore ? 'sr.tyari.app' : 'sr.tyari.app.dev';

/** A store build that lacks one of these would install and then fail in riders' hands. */
function checkStoreSettings() {
  const missing = [
    'SERVER_URL',
    'MAPBOX_TOKEN',
    'EXPO_PROJECT_ID',
    'GOOGLE_SERVICES_FILE',
    'BUILD_NUMBER',
  ].filter((name) => !env[name]);
  if (missing.length > 0) {
    throw new Error(`A store build needs ${missing.join(', ')}. See docs/phone-builds.md.`);
  }
  if (!env.SERVER_URL.startsWith('https://')) {
    throw new Error('A store build needs a SERVER_URL that starts with https://.');
  }
}

if (forStore) checkStoreSettings();
if (env.MAPBOX_TOKEN && !env.MAPBOX_TOKEN.startsWith('pk.')) {
  throw new Error('MAPBOX_TOKEN ships inside the app, so it must be a public token ("pk.…").');
}

const permissionTexts = (words) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: words.locationPurpose,
    NSLocationAlwaysAndWhenInUseUsageDescription: words.locationPurpose,
    NSMotionUsageDescription: words.motionPurpose,
  },
});

module.exports = {
  name: forStore ? 'Tyari' : 'Tyari Dev',
  slug: 'tyari',
  scheme: forStore ? 'tyari' : 'tyari-dev',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PALETTE.light.primary,
  locales: { en: permissionTexts(en), nl: permissionTexts(nl) },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: env.BUILD_NUMBER || '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Lets the app ask whether this device can call.
      LSApplicationQueriesSchemes: ['tel'],
    },
    // Lets a new ride through the Driving focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: identifier,
    versionCode: Number(env.BUILD_NUMBER || 1),
    googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTE.light.primary,
    },
    // A backup would outlive an erased account, and could restore an old outbox.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: !forStore }],
    ['expo-localization', { supportedLocales: ['en', 'nl'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.locationPurpose,
        locationAlwaysAndWhenInUsePermission: en.locationPurpose,
        locationAlwaysPermission: false,
        // The library links Core Motion, and the App Store rejects that without a text.
        motionUsagePermission: en.motionPurpose,
        // A shift starts on screen, so "while using the app" is enough on both systems.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PALETTE.light.primary,
        defaultChannel: 'ride-updates',
        sounds: ['./assets/ride_alert.wav'],
        mode: forStore ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: PALETTE.light.background,
        dark: { backgroundColor: PALETTE.dark.background },
      },
    ],
  ],
  extra: {
    serverUrl: env.SERVER_URL?.replace(/\/+$/, ''),
    mapboxToken: env.MAPBOX_TOKEN,
    sentryDsn: env.SENTRY_DSN,
    eas: { projectId: env.EXPO_PROJECT_ID },
  },
};
