import { QueryClient } from '@tanstack/react-query';
import { onReconnect } from './connection.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed fetch shows its error at once. By default it would retry, or wait offline, behind a spinner.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
  },
});

onReconnect(() =>
  queryClient.invalidateQueries(
    { predicate: ({ state }) => state.error?.isUnanswered },
    { cancelRefetch: false },
  ),
);

/** Matches everything that pages have fetched, which is all but the session. */
export const PAGE_DATA = { queryKey: ['page'] };
export const pageDataKey = (path, params = {}) => [...PAGE_DATA.queryKey, path, params];
