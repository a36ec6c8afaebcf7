import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectActiveJob, selectHasOpenRide } from '../../store/driverJobs.js';
import {
  driverSignedOut,
  storageLoaded,
  selectKeptFixes,
  selectStored,
  selectStorageLoaded,
  selectOutbox,
  storageAccessed,
} from '../../store/driverSlice.js';
import { selectUser } from '../../store/sessionSlice.js';
import { watchStore } from '../../store/watchStore.js';
import { keepTrying } from '../keepTrying.js';

function selectStorageKey(state) {
  const user = selectUser(state);
  return user?.role === 'driver' ? `tyari.logbook.${user.id}` : null;
}

const hasWorkLeft = (state) =>
  selectOutbox(state).length > 0 ||
  selectKeptFixes(state).length > 0 ||
  selectActiveJob(state) ||
  selectHasOpenRide(state);

/**
 * Keeps a driver's rides and outbox on the phone. Each driver has their own record, and one with
 * work left in it outlives the session, to be picked up when that driver signs in again.
 */
export function createDriverStorage({ store, crashReporter }) {
  let key = null;
  let writes = Promise.resolve();

  function write(change) {
    writes = writes.then(change).then(
      () => store.dispatch(storageAccessed({ failed: false })),
      (error) => {
        crashReporter.report(error);
        store.dispatch(storageAccessed({ failed: true }));
      },
    );
  }

  // Nothing is written until the read succeeds, or an unsent payment could be overwritten.
  const load = keepTrying(async () => {
    const wanted = key;
    if (!wanted || selectStorageLoaded(store.getState())) return;
    try {
      await writes;
      const saved = JSON.parse(await AsyncStorage.getItem(wanted));
      if (wanted === key) store.dispatch(storageLoaded(saved));
    } catch (error) {
      store.dispatch(storageAccessed({ failed: true }));
      throw error;
    }
  }, crashReporter);

  function unload(oldKey) {
    const state = store.getState();
    if (selectStorageLoaded(state) && !hasWorkLeft(state)) {
      write(() => AsyncStorage.removeItem(oldKey));
    }
    store.dispatch(driverSignedOut());
  }

  watchStore(store, selectStorageKey, (nextKey) => {
    if (key) unload(key);
    key = nextKey;
    load();
  });

  watchStore(store, selectStored, (stored) => {
    const owner = key;
    if (stored) write(() => AsyncStorage.setItem(owner, JSON.stringify(stored)));
  });

  return {
    isLoaded: () => selectStorageLoaded(store.getState()),

    /** Settles once every change so far has been written, or has failed to be. */
    written: () => writes,

    /** Runs `start` once a driver's record is loaded, and what it returns at sign-out. */
    whileLoaded(start) {
      let stop;
      watchStore(store, selectStorageLoaded, (isLoaded) => {
        if (isLoaded) stop = start();
        else stop?.();
      });
    },
  };
}
