// Checks all that can be checked of the phone builds with no native SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT = path.join(ROOT, 'var/phone-bundles');
const MOST_ANDROID_BYTES = 6_500_000;

const STORE_SETTINGS = {
  APP_VARIANT: 'store',
  BUILD_NUMBER: '7',
  SERVER_URL: 'https://tyari.example',
  MAPBOX_TOKEN: 'pk.example',
  EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  GOOGLE_SERVICES_FILE: './google-services.json',
};

const expo = (args, settings) =>
  execFileSync('npx', ['expo', ...args], {
    cwd: path.join(ROOT, 'mobile'),
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...settings,
    },
  });

const introspect = (settings) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], settings));

function checkIos(config) {
  const { infoPlist, entitlements } = config.ios;
  assert.ok(infoPlist.UIBackgroundModes.includes('location'), 'iOS lacks background location');
  assert.ok(!infoPlist.UIBackgroundModes.includes('audio'), 'iOS claims background audio');
  assert.equal(entitlements['aps-environment'], 'production');
  assert.ok(infoPlist.UIApplicationSceneManifest, 'iOS lacks the scene life cycle');
  assert.ok(infoPlist.LSApplicationQueriesSchemes.includes('tel'), 'iOS may not query the dialler');

  // The development client's own text is stripped from release builds by a step in Xcode.
  const prompts = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  for (const [language, { ios }] of Object.entries(config.locales)) {
    assert.deepEqual(
      prompts.toSorted(),
      Object.keys(ios).toSorted(),
      `Prompts differ in "${language}"`,
    );
  }
}

function checkAndroid(config) {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.toSorted(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);

  const values = manifest.application[0]['meta-data'].map(({ $ }) => $['android:value']);
  assert.ok(values.includes('ride-updates'), 'Android lacks a default notification channel');
}

function checkConfig() {
  const store = introspect(STORE_SETTINGS);
  for (const plugin of ['@rnmapbox/maps', '@sentry/react-native', 'expo-secure-store']) {
    assert.ok(plugin in store._internal.pluginHistory, `The ${plugin} plugin did not run`);
  }
  checkIos(store);
  checkAndroid(store);

  assert.notEqual(introspect({ APP_VARIANT: '' }).android.package, store.android.package);
  assert.throws(() => expo(['config'], { ...STORE_SETTINGS, SERVER_URL: '' }), /needs SERVER_URL/);
  console.log('The config is right for store and development builds.');
}

function checkBundles() {
  expo(['export', '--source-maps', '--output-dir', OUTPUT], STORE_SETTINGS);
  const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

  for (const platform of ['android', 'ios']) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    // Also shows that paths start at the repository's root, which the next check relies on.
    assert.ok(sources.includes('/mobile/src/platform/Map.js'), 'The real map is missing');
    const standIns = sources.filter((file) => /^(\/mobile)?\/(dev|test)\/|maplibre-gl/.test(file));
    assert.deepEqual(standIns, [], `The ${platform} bundle holds stand-ins`);

    const { size } = statSync(path.join(OUTPUT, bundle));
    console.log(`The ${platform} bundle is ${(size / 1e6).toFixed(2)} MB, with no stand-ins.`);
    if (platform === 'android')
      assert.ok(size < MOST_ANDROID_BYTES, 'The Android bundle is too large');
  }
}

checkConfig();
checkBundles();
