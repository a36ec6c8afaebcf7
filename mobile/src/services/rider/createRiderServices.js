import { selectRestoring } from '../../store/sessionSlice.js';
import { watchStore } from '../../store/watchStore.js';
import { createAlarm } from './alarm.js';
import { createFollowedRide } from './followedRide.js';
import { createHistory } from './history.js';
import { createPlaces } from './places.js';
import { createReservations } from './reservations.js';
import { createRides } from './rides.js';

export function createRiderServices({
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
}) {
  const places = createPlaces({ api, queryClient, i18n });
  const history = createHistory({ api, queryClient });
  const followed = createFollowedRide({ queryClient });
  const rides = createRides({ api, queryClient, store, places, history, followed });
  const reservations = createReservations({ api, queryClient });
  const alarm = createAlarm({ api, clock, queryClient, location, crashReporter });

  const listen = (type, listener) =>
    realtime.on(type, (message) => session.user()?.role === 'rider' && listener(message));
  listen('ready', alarm.send);
  listen('ready', rides.catchUp);
  listen('ready', history.keepForOffline);
  listen('ready', places.listSaved);
  listen('ready', reservations.refresh);
  listen('reservations.changed', reservations.refresh);
  listen('ride.state', ({ ride }) => rides.remember(ride));
  listen('driver.location', followed.moveCar);
  // An alarm from before a restart must not wait for the socket, nor be read too late for it.
  watchStore(store, selectRestoring, alarm.send);
  // A receipt's PDF holds the rider's name and places.
  session.whileSignedIn(() => sharing.removeFiles);

  return { places, history, followed, rides, reservations, alarm };
}
