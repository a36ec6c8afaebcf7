import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from '../store/deviceSlice.js';
import { driverSlice } from '../store/driverSlice.js';
import { pickupSlice } from '../store/pickupSlice.js';
import { sessionSlice } from '../store/sessionSlice.js';
import { createAccount } from './account.js';
import { createApi } from './api.js';
import { createClock } from './clock.js';
import { createConnectivity } from './connectivity.js';
import { persistDeviceSettings } from './deviceSettings.js';
import { createDriverServices } from './driver/createDriverServices.js';
import { createAppI18n } from './i18n.js';
import { createQueryCache } from './queryCache.js';
import { createRealtime } from './realtime.js';
import { createRiderServices } from './rider/createRiderServices.js';
import { createSession } from './session.js';

/**
 * Builds the app's services, each from those above it, and returns what `useServices` gives a
 * screen. None needs React, since the phone also wakes the app with no screen, to send a driver's
 * position.
 *
 * The entry point hands in everything that touches the phone. Each part's file in `platform/`
 * describes its calls, and a stand-in offers the same ones.
 *
 * - `serverUrl`: the backend's address, with no slash at the end.
 * - `Map` and `MapMarker`: components that draw the layers, camera and markers they are given.
 * - `secureStorage`: async `get`, `set` and `remove` of text by key. A missing key gives null, and
 *   any call may reject while the keychain is locked.
 * - `location`: the permission, the phone's position, and the updates that run during a shift.
 * - `notifications`: the push token, tapped pushes, and the sounds and alerts that call a driver.
 * - `sharing`: the share sheet for a link or a PDF, and `removeFiles` for what that left behind.
 * - `crashReporter`: `report(error)`, which never throws.
 */
export function createServices({
  serverUrl,
  Map,
  MapMarker,
  secureStorage,
  location,
  notifications,
  sharing,
  crashReporter,
}) {
  const store = configureStore({
    reducer: combineSlices(sessionSlice, deviceSlice, pickupSlice, driverSlice),
  });
  const i18n = createAppI18n({ store });
  const clock = createClock({ store });
  const session = createSession({ store, secureStorage, crashReporter });
  const connectivity = createConnectivity({ store, serverUrl });
  const api = createApi({ serverUrl, session, clock, connectivity, i18n });
  const queryClient = createQueryCache({ session, store, crashReporter });
  const realtime = createRealtime({ serverUrl, session, store, clock, connectivity });
  const account = createAccount({
    api,
    session,
    store,
    clock,
    i18n,
    secureStorage,
    notifications,
    crashReporter,
  });
  const rider = createRiderServices({
    api,
    session,
    store,
    i18n,
    queryClient,
    realtime,
    sharing,
    clock,
    location,
    crashReporter,
  });
  const driver = createDriverServices({
    api,
    session,
    store,
    clock,
    i18n,
    queryClient,
    realtime,
    connectivity,
    account,
    location,
    notifications,
    crashReporter,
  });

  persistDeviceSettings({ store, crashReporter }).then(session.restore);

  return {
    serverUrl,
    Map,
    MapMarker,
    location,
    notifications,
    sharing,
    crashReporter,
    store,
    i18n,
    clock,
    session,
    connectivity,
    api,
    queryClient,
    realtime,
    account,
    rider,
    driver,
  };
}
