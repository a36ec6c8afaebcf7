import { AppState } from 'react-native';
import { createLogbook } from './logbook.js';
import { createOutbox } from './outbox.js';
import { DRIVER_QUERIES, permissionsQuery } from './queries.js';
import { createRideFeed } from './rideFeed.js';
import { createShift } from './shift.js';
import { createTracking } from './tracking.js';
import { createTrip } from './trip.js';

/** Driver mode's work outside React. It rests until a driver signs in. */
export function createDriverServices(appServices) {
  const { realtime, connectivity, queryClient, account, notifications, crashReporter } =
    appServices;

  const services = { ...appServices, ring: () => notifications.ring().catch(crashReporter.report) };
  services.logbook = createLogbook(services);
  services.rideFeed = createRideFeed(services);
  services.outbox = createOutbox(services);
  services.tracking = createTracking(services);
  services.shift = createShift(services);
  services.trip = createTrip(services);
  const { logbook, rideFeed, outbox, tracking, shift, trip, ring } = services;

  function catchUp() {
    if (!logbook.isOpen()) return;
    outbox.send();
    rideFeed.catchUp();
    queryClient.invalidateQueries(DRIVER_QUERIES);
    if (AppState.currentState === 'active') followPermissions();
  }

  // The driver may have just come back from the phone's settings.
  async function followPermissions() {
    const read = () => queryClient.invalidateQueries(permissionsQuery(services));
    read();
    await account.registerForPushes();
    read();
  }

  logbook.whileOpen(catchUp);
  connectivity.onChange((online) => online && catchUp());
  AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  realtime.on('ready', catchUp);
  realtime.on('ride.state', ({ ride }) => rideFeed.hear(ride));
  realtime.on('shift.state', (message) => logbook.isOpen() && shift.hear(message));

  return { shift, trip, outbox, tracking, ring };
}
