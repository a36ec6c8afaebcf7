import { AppState } from 'react-native';
import { keepTrying } from '../keepTrying.js';
import { createLocationWatchdog } from './locationWatchdog.js';
import { createOutbox } from './outbox.js';
import { createPositionSender } from './positionSender.js';
import { DRIVER_QUERIES, permissionsQuery, shiftQuery } from './queries.js';
import { createRideSync } from './rideSync.js';
import { createShift } from './shift.js';
import { createDriverStorage } from './storage.js';
import { createTapPosition } from './tapPosition.js';
import { createTrackBacklog } from './trackBacklog.js';
import { createTracking } from './tracking.js';
import { createTrip } from './trip.js';

/** Driver mode's work outside React. It does nothing until a driver signs in. */
export function createDriverServices({
  location,
  notifications,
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
}) {
  const isOnOtherPhone = () => queryClient.getQueryData(shiftQuery({ api }).queryKey)?.onOtherPhone;

  function ring() {
    if (isOnOtherPhone()) return;
    notifications.ring({ title: i18n.t('driver.notifications.ring') }).catch(crashReporter.report);
  }

  const storage = createDriverStorage({ store, crashReporter });
  const rideSync = createRideSync({
    api,
    store,
    session,
    queryClient,
    crashReporter,
    storage,
    ring,
    onNeedlessQuestion(rideId) {
      if (!isOnOtherPhone()) outbox.add(rideId, 'not-charged');
    },
  });
  const outbox = createOutbox({ api, store, clock, crashReporter, storage, rideSync });
  const tapPosition = createTapPosition();
  const trip = createTrip({ api, store, outbox, rideSync, tapPosition });
  const backlog = createTrackBacklog({ api, store, crashReporter });
  const sendIfDue = createPositionSender({ api, store, clock, backlog });
  const watchdog = createLocationWatchdog({ store, notifications, i18n, crashReporter });
  const tracking = createTracking({
    location,
    notifications,
    session,
    store,
    queryClient,
    i18n,
    crashReporter,
    storage,
    rideSync,
    outbox,
    backlog,
    tapPosition,
    sendIfDue,
    watchdog,
  });
  const shift = createShift({
    api,
    store,
    clock,
    queryClient,
    connectivity,
    location,
    crashReporter,
    storage,
    rideSync,
    outbox,
    tracking,
    ring,
  });

  // Tells the server that this app asks "Was the card charged?", so that no ride is offered behind it.
  const describePhone = keepTrying(
    async () => storage.isLoaded() && api.put('/driver/phone', { asksIfCharged: true }),
    crashReporter,
  );

  function refresh() {
    if (!storage.isLoaded()) return;
    outbox.send();
    shift.sendQueuedEnd();
    rideSync.refresh();
    queryClient.invalidateQueries(DRIVER_QUERIES);
    if (AppState.currentState === 'active') refreshPermissions();
  }

  // The app is not told when a permission changes in the phone's settings, so it asks on each return.
  async function refreshPermissions() {
    const read = () => queryClient.invalidateQueries(permissionsQuery({ location, notifications }));
    read();
    await account.registerForPushes();
    read();
  }

  storage.whileLoaded(() => void describePhone());
  storage.whileLoaded(refresh);
  connectivity.onChange((online) => online && refresh());
  AppState.addEventListener('change', (state) => state === 'active' && refresh());
  realtime.on('ready', refresh);
  realtime.on('ride.state', ({ ride }) => rideSync.receive(ride));
  realtime.on('shift.state', (message) => storage.isLoaded() && shift.receive(message));

  return { shift, trip, outbox, tracking, ring };
}
