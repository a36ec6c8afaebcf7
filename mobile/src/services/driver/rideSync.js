import { isOpen } from '@tyari/common/rideStates.js';
import { selectJobs } from '../../store/driverJobs.js';
import { rideFinished, rideReceived, selectRides, selectStored } from '../../store/driverSlice.js';
import { keepTrying } from '../keepTrying.js';
import { DRIVER_QUERIES } from './queries.js';

/** Keeps the phone's rides up to date. Every reply and event with a ride goes to `receive`. */
export function createRideSync({
  api,
  store,
  session,
  queryClient,
  crashReporter,
  storage,
  ring,
  onNeedlessQuestion,
}) {
  const known = (rideId) => selectRides(store.getState()).find(({ id }) => id === rideId);
  const finish = (rideId, version = known(rideId)?.version ?? 0) =>
    store.dispatch(rideFinished({ rideId, version }));

  function onStatusChange({ status, cancelledBy }) {
    const offered = status === 'assigned';
    if (offered || (status === 'cancelled' && cancelledBy !== 'driver')) ring();
    if (!isOpen(status)) return;

    for (const job of selectJobs(store.getState())) {
      // The next offer can come within a second of a cancellation, which must still be seen.
      const unread = offered && job.cancelledByOthers;
      const over = !isOpen(job.status) && !job.needsDriver && !job.paymentUnsent;
      if (over && !unread) finish(job.ride.id);
    }
  }

  /** A server that had lost touch asks if the card was charged. This phone may know that no trip began. */
  const isNeedlessQuestion = ({ id, chargeQuestion, startedAt }, before) =>
    chargeQuestion === 'open' &&
    isOpen(before?.status) &&
    !startedAt &&
    selectStored(store.getState()).startedRideId !== id;

  function receive(ride) {
    if (!storage.isLoaded()) return;
    if (!isOpen(ride.status)) queryClient.invalidateQueries(DRIVER_QUERIES);

    const before = known(ride.id);
    const isMine = ride.driverId === session.user().id && ride.status !== 'no_driver';
    const matters = before || isOpen(ride.status) || ride.chargeQuestion === 'open';
    if (!isMine || !matters) return void finish(ride.id);

    store.dispatch(rideReceived(ride));
    const after = known(ride.id);
    if (after?.status !== before?.status) onStatusChange(after);
    if (isNeedlessQuestion(ride, before)) onNeedlessQuestion(ride.id);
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
    const { ride: current, chargeQuestionRide } = await api.get('/rides/current');
    for (const { ride, needsDriver } of selectJobs(store.getState())) {
      if ((needsDriver || isOpen(ride.status)) && ride.id !== current?.id) await load(ride.id);
    }
    if (chargeQuestionRide) receive(chargeQuestionRide);
    if (current) receive(current);
  }, crashReporter);

  return { receive, finish, refresh };
}
