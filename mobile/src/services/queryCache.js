import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { cacheRestored } from '../store/sessionSlice.js';

const KEPT = 'kept';

/**
 * A query under such a key is saved on the phone, and can be read with no network. A change is saved
 * within a second, or with `meta.savedAtOnce` without waiting.
 */
export const keptKey = (...parts) => [KEPT, ...parts];

export const HISTORY_KEY = keptKey('rides');

/** Version 1.0.0 saved History as an infinite query, and a restored query keeps its kind. */
function moveOldHistory(queryClient) {
  const queryKey = keptKey('history');
  const { data, dataUpdatedAt: updatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data) queryClient.setQueryData(HISTORY_KEY, { pages: data.pages }, { updatedAt });
  queryClient.removeQueries({ queryKey });
}

export function createQueryCache({ session, store, crashReporter }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE,
        // A refusal would only be repeated, and a timeout has kept the user waiting long enough.
        retry: (failures, error) => error.code === 'offline' && failures < 2,
      },
      // By default a tap made offline is sent whenever the network returns, however much later.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(keptKey(), { gcTime: Infinity });

  session.whileSignedIn((user) => {
    const key = `tyari.cache.${user.id}`;
    let open = true;
    // Saves are throttled, so one can come after the wipe; a slow read can too.
    const storage = {
      getItem: () => AsyncStorage.getItem(key).then((saved) => (open ? saved : null)),
      setItem: (_, value) => open && AsyncStorage.setItem(key, value),
      removeItem: () => AsyncStorage.removeItem(key),
    };
    const savingEvery = (throttleTime) => ({
      queryClient,
      persister: createAsyncStoragePersister({ storage, throttleTime }),
      maxAge: Infinity,
      dehydrateOptions: {
        // The default would drop a query whose last refresh failed, just when it is needed.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] === KEPT && state.data !== undefined,
      },
    });
    const [stopSaving, restored] = persistQueryClient(savingEvery(SECOND));
    const stopSavingAtOnce = queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.meta?.savedAtOnce) persistQueryClientSave(savingEvery(0));
    });
    restored
      .then(() => moveOldHistory(queryClient))
      .catch(crashReporter.report)
      .then(() => open && store.dispatch(cacheRestored()));

    return () => {
      open = false;
      stopSaving();
      stopSavingAtOnce();
      queryClient.clear();
      return storage.removeItem();
    };
  });

  return queryClient;
}
