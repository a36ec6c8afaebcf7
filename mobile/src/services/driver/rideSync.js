import { isOpen } from '@tyari/common/rideStates.js';
import { selectJobs } from '../../store/driverJobs.js';
import { rideFinished, rideReceived, selectRides } from '../../store/driverSlice.js';
import { keepTrying } from './keepTrying.js';
import { DRIVER_QUERIES } from './queries.js';

/** Keeps the phone's rides up to date. Every reply and event with a ride goes to `receive`. */
export function createRideSync({ api, store, session, queryClient, crashReporter, storage, ring }) {
  const known = (rideId) => selectRides(store.getState()).find(({ id }) => id === rideId);
  const finish = (rideId) => store.dispatch(rideFinished(rideId));

  function onNewRide(ride) {
    for (const job of selectJobs(store.getState())) {
      if (!job.needsDriver && !job.paymentUnsent) finish(job.ride.id);
    }
    if (ride.status === 'assigned') ring();
  }

  function receive(ride) {
    if (!storage.isLoaded()) return;
    if (!isOpen(ride.status)) queryClient.invalidateQueries(DRIVER_QUERIES);

    const before = known(ride.id);
    const isMine = ride.driverId === session.user().id && ride.status !== 'no_driver';
    if (!isMine || !(before || isOpen(ride.status))) return void finish(ride.id);

    store.dispatch(rideReceived(ride));
    const after = known(ride.id);
    if (after?.status === before?.status) return;
    if (!before) onNewRide(after);
    else if (after.status === 'cancelled' && after.cancelledBy !== 'driver') ring();
  }

  async function load(rideId) {
    try {
      receive((await api.get(`/rides/${rideId}`)).ride);
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      finish(rideId);
    }
  }

  const refresh = keepTrying(async () => {
    if (!storage.isLoaded()) return;
    const { ride: current } = await api.get('/rides/current');
    for (const { id, status } of selectRides(store.getState())) {
      if (isOpen(status) && id !== current?.id) await load(id);
    }
    if (current) receive(current);
  }, crashReporter);

  return { receive, finish, refresh };
}
