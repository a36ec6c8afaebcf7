import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectActiveJob } from '../../store/driverJobs.js';
import {
  driverLeft,
  logbookOpened,
  selectLogbook,
  selectLogbookOpen,
  selectOutbox,
  storageTried,
} from '../../store/driverSlice.js';
import { selectUser } from '../../store/sessionSlice.js';
import { watchStore } from '../../store/watchStore.js';
import { keepTrying } from './keepTrying.js';

function selectStorageKey(state) {
  const user = selectUser(state);
  return user?.role === 'driver' ? `tyari.logbook.${user.id}` : null;
}

/**
 * Keeps a driver's rides and outbox on the phone. Each driver has their own record, and one with
 * work left in it outlives the session, to be picked up when that driver signs in again.
 */
export function createLogbook({ store, crashReporter }) {
  let key = null;
  let writes = Promise.resolve();

  function write(change) {
    writes = writes.then(change).then(
      () => store.dispatch(storageTried({ failed: false })),
      (error) => {
        crashReporter.report(error);
        store.dispatch(storageTried({ failed: true }));
      },
    );
  }

  // Nothing is written until the read succeeds, or an unsent payment could be overwritten.
  const open = keepTrying(async () => {
    const wanted = key;
    if (!wanted || selectLogbookOpen(store.getState())) return;
    try {
      await writes;
      const saved = JSON.parse(await AsyncStorage.getItem(wanted));
      if (wanted === key) store.dispatch(logbookOpened(saved));
    } catch (error) {
      store.dispatch(storageTried({ failed: true }));
      throw error;
    }
  }, crashReporter);

  function close(closedKey) {
    const state = store.getState();
    const done =
      selectLogbookOpen(state) && selectOutbox(state).length === 0 && !selectActiveJob(state);
    if (done) write(() => AsyncStorage.removeItem(closedKey));
    store.dispatch(driverLeft());
  }

  watchStore(store, selectStorageKey, (nextKey) => {
    if (key) close(key);
    key = nextKey;
    open();
  });

  watchStore(store, selectLogbook, (logbook) => {
    const owner = key;
    if (logbook) write(() => AsyncStorage.setItem(owner, JSON.stringify(logbook)));
  });

  return {
    isOpen: () => selectLogbookOpen(store.getState()),

    /** Settles once every change so far has been written, or has failed to be. */
    written: () => writes,

    /** Runs `start` whenever a driver's logbook opens, and what it returns when that closes. */
    whileOpen(start) {
      let stop;
      watchStore(store, selectLogbookOpen, (isOpen) => {
        if (isOpen) stop = start();
        else stop?.();
      });
    },
  };
}
