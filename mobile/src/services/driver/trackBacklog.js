import { FIX_EVERY_MS, MOST_FIXES_AT_ONCE } from '@tyari/common/limits.js';
import { ACCEPTED_STATUSES } from '@tyari/common/rideStates.js';
import { selectActiveJob } from '../../store/driverJobs.js';
import {
  fixesSent,
  fixKept,
  selectKeptFixes,
  selectOutbox,
  selectPosition,
} from '../../store/driverSlice.js';
import { watchStore } from '../../store/watchStore.js';
import { isRefusal } from '../api.js';
import { keepTrying } from '../keepTrying.js';
import { isDue } from './positionSender.js';

// The server keeps a fix only if it knows that the driver had the ride then, so taps go first.
const selectMayGo = (state) =>
  selectKeptFixes(state).length > 0 && selectOutbox(state).every(({ refusal }) => refusal);

const selectHasNoFixToFollow = (state) => selectMayGo(state) && !selectPosition(state);

/** The part of a ride's track that could not be sent live. Nothing is kept between rides. */
export function createTrackBacklog({ api, store, crashReporter }) {
  let lastKeptAt = -Infinity;

  function nextBatch() {
    const fixes = selectKeptFixes(store.getState());
    if (!selectMayGo(store.getState())) return [];
    return fixes.filter(({ rideId }) => rideId === fixes[0].rideId).slice(0, MOST_FIXES_AT_ONCE);
  }

  const send = keepTrying(async () => {
    for (let batch = nextBatch(); batch.length > 0; batch = nextBatch()) {
      const fixes = batch.map(({ rideId, ...fix }) => fix);
      await api.post(`/rides/${batch[0].rideId}/track`, { fixes }).catch((error) => {
        if (!isRefusal(error)) throw error;
      });
      store.dispatch(fixesSent(batch));
    }
  }, crashReporter);

  /** `at` is when the fix came, by the server's clock. */
  function keep({ lat, lng, accuracy }, at) {
    const job = selectActiveJob(store.getState());
    if (!ACCEPTED_STATUSES.includes(job?.status)) return;
    if (!isDue(at, lastKeptAt, FIX_EVERY_MS.onRide)) return;
    lastKeptAt = at;
    store.dispatch(
      fixKept({ rideId: job.ride.id, lat, lng, accuracy, at: new Date(at).toISOString() }),
    );
  }

  // During a shift it goes behind a live fix.
  watchStore(store, selectHasNoFixToFollow, (isOnItsOwn) => isOnItsOwn && send());

  return { keep, send };
}
