import { createStore } from '../store/createStore.js';
import { createAccount } from './account.js';
import { createApi } from './api.js';
import { createClock } from './clock.js';
import { createConnectivity } from './connectivity.js';
import { keepDeviceSettings } from './deviceSettings.js';
import { createDriverServices } from './driver/createDriverServices.js';
import { createAppI18n } from './i18n.js';
import { createQueryCache } from './queryCache.js';
import { createRealtime } from './realtime.js';
import { createRiderServices } from './rider/createRiderServices.js';
import { createSession } from './session.js';

/**
 * Adds the app's own services to what the platform hands in. Each is built from those above it.
 * None needs React, since the phone also wakes the app with no screen, to send a driver's position.
 */
export function createServices(platform) {
  const services = { ...platform, store: createStore() };
  services.i18n = createAppI18n(services);
  services.clock = createClock(services);
  services.session = createSession(services);
  services.connectivity = createConnectivity(services);
  services.api = createApi(services);
  services.queryClient = createQueryCache(services);
  services.realtime = createRealtime(services);
  services.account = createAccount(services);
  services.rider = createRiderServices(services);
  services.driver = createDriverServices(services);

  keepDeviceSettings(services).then(services.session.restore);
  return services;
}
