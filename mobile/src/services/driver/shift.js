import { QueryObserver } from '@tanstack/react-query';
import { CAR_PROBLEM_REASON, isOpen } from '@tyari/common/rideStates.js';
import { selectActiveJob } from '../../store/driverJobs.js';
import { selectEndingShift, shiftEndCleared, shiftEndQueued } from '../../store/driverSlice.js';
import { watchStore } from '../../store/watchStore.js';
import { keepTrying } from '../keepTrying.js';
import { shiftQuery } from './queries.js';

const NO_REPLY = ['offline', 'timeout'];

const isOnShiftHere = (shift) => Boolean(shift?.onShift && !shift.onOtherPhone);

/** Starts, pauses and ends the shift, and switches tracking on and off to match it. */
export function createShift({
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
}) {
  const query = shiftQuery({ api });
  const known = () => queryClient.getQueryData(query.queryKey);
  const ending = () => selectEndingShift(store.getState());
  const switchTracking = () => tracking.follow(isOnShiftHere(known()) && !ending());

  function receive({ shift }) {
    // A fetch that is under way would overwrite this with an older shift.
    queryClient.cancelQueries(query);
    queryClient.setQueryData(query.queryKey, shift);
  }

  function onChange(shift, before) {
    switchTracking();

    const lost = shift.lostRide;
    if (!lost || lost.rideId === before?.lostRide?.rideId) return;
    rideSync.finish(lost.rideId, lost.version);
    if (before && !['declined', CAR_PROBLEM_REASON].includes(lost.reason)) ring();
  }

  async function sendEnd({ tappedAt } = {}) {
    const ageMs = tappedAt && Math.round(clock.now() - tappedAt);
    receive(await api.put('/driver/shift', { onShift: false, ageMs }));
  }

  // By now the driver may be on another phone or their next shift, or turn out to have a ride.
  function isStillToEnd(shift) {
    const status = selectActiveJob(store.getState())?.status;
    const hasAcceptedRide = isOpen(status) && status !== 'assigned';
    return isOnShiftHere(shift) && shift.startedAt === ending()?.startedAt && !hasAcceptedRide;
  }

  const sendQueuedEnd = keepTrying(async () => {
    if (!ending()) return;
    // The server keeps the shift on until the last ride's payment has arrived.
    await outbox.send();
    await rideSync.refresh();
    const { shift } = await api.get('/driver/shift');
    if (isStillToEnd(shift)) await sendEnd(ending());
    else receive({ shift });
    store.dispatch(shiftEndCleared());
  }, crashReporter);

  watchStore(store, selectEndingShift, () => storage.isLoaded() && switchTracking());

  storage.whileLoaded(() => {
    let last;
    function observe({ data: shift }) {
      if (!shift || shift === last) return;
      const before = last;
      last = shift;
      onChange(shift, before);
    }
    const observer = new QueryObserver(queryClient, query);
    observe(observer.getCurrentResult());
    return observer.subscribe(observe);
  });

  return {
    receive,
    sendQueuedEnd,

    /** Starts a shift, or moves the running one to this phone. */
    async start(batteryPercent) {
      const { lat, lng, accuracy } = await location.current().catch((cause) => {
        throw Object.assign(new Error('No position', { cause }), { code: 'no_position' });
      });
      receive(
        await api.put('/driver/shift', { onShift: true, lat, lng, accuracy, batteryPercent }),
      );
    },

    /** With no connection, tracking stops now and the server is told later. */
    async end() {
      try {
        if (connectivity.isOnline()) return await sendEnd();
      } catch (error) {
        if (!NO_REPLY.includes(error.code)) throw error;
      }
      store.dispatch(shiftEndQueued({ startedAt: known().startedAt, tappedAt: clock.now() }));
      sendQueuedEnd();
    },

    cancelQueuedEnd: () => store.dispatch(shiftEndCleared()),

    /** `changes` holds `pause`, `batteryPercent` or both. */
    update: async (changes) => receive(await api.patch('/driver/shift', changes)),
  };
}
