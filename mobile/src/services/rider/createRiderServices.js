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
  listen('ready', reservations.refresh);
  listen('reservations.changed', reservations.refresh);
  listen('ride.state', ({ ride }) => rides.remember(ride));
  listen('driver.location', followed.moveCar);
  // The app may have been closed with an alarm unsent, or before the reply to a change came.
  watchStore(store, selectRestoring, () => {
    alarm.send();
    places.listSaved();
  });
  // A receipt's PDF holds the rider's name and places.
  session.whileSignedIn(() => sharing.removeFiles);

  return { places, history, followed, rides, reservations, alarm };
}
