// Runs Expo's command line without the internet, with MapLibre's worker in place.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const WORKER = 'maplibre-gl-worker.mjs';
const publicDir = new URL('../public/', import.meta.url);

mkdirSync(publicDir, { recursive: true });
copyFileSync(require.resolve(`maplibre-gl/dist/${WORKER}`), new URL(WORKER, publicDir));

Object.assign(process.env, {
  BROWSER: 'none',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode would skip the web checks, and warn that it did.
  EXPO_NO_WEB_SETUP: '0',
  EXPO_OFFLINE: '1',
  // Not in the app's config, which Metro caches for the web: a new PORT would go unnoticed.
  EXPO_PUBLIC_SERVER_URL: process.env.SERVER_URL ?? 'http://localhost:4000',
  EXPO_UNSTABLE_HEADLESS: '1',
});
require('expo/bin/cli');
