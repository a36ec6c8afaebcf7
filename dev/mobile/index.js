import '@expo/metro-runtime';
import { createApp } from '@tyari/mobile/src/createApp.js';
import { createServices } from '@tyari/mobile/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { location, placePhoneOf } from './platform/location.js';
import { Map, MapMarker } from './platform/Map.js';
import { onDevMessage } from './platform/messageFeed.js';
import { showNotice } from './platform/notices.js';
import { notifications } from './platform/notifications.js';
import { secureStorage } from './platform/secureStorage.js';
import { devSettings, serverUrl } from './platform/settings.js';
import { sharing } from './platform/sharing.js';

const services = createServices({
  serverUrl,
  Map,
  MapMarker,
  secureStorage,
  location,
  notifications,
  sharing,
  crashReporter: { report: console.error },
});

services.session.whileSignedIn(placePhoneOf);

const hasSession = () => Boolean(services.session.token());

onDevMessage('sms', ({ to, text }) => {
  if (document.visibilityState === 'visible' && !hasSession()) {
    showNotice({ title: `SMS to ${to}`, body: text, until: hasSession });
  }
});

/** Only once a tab, so that signing out and reloading behave as they do on a phone. */
async function signInWith(token) {
  if (!token || sessionStorage.getItem('dev.tokenUsed')) return;
  const { user } = await services.api.get('/me', { token });
  await services.session.begin({ token, user });
  sessionStorage.setItem('dev.tokenUsed', 'yes');
}

signInWith(devSettings.token).finally(() => registerRootComponent(createApp(services)));
