import '@expo/metro-runtime';
import { createApp } from '@tyari/mobile/src/createApp.js';
import { createServices } from '@tyari/mobile/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { location } from './platform/location.js';
import { Map, MapMarker } from './platform/Map.js';
import { onDevMessage } from './platform/messageFeed.js';
import { showNotice } from './platform/notices.js';
import { notifications } from './platform/notifications.js';
import { hasSession, secureStorage } from './platform/secureStorage.js';
import { serverUrl } from './platform/settings.js';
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

onDevMessage('sms', ({ to, text }) => {
  if (document.visibilityState === 'visible' && !hasSession()) {
    showNotice({ title: `SMS to ${to}`, body: text, until: hasSession });
  }
});

registerRootComponent(createApp(services));
