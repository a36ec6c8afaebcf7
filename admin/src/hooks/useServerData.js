import { useQuery } from '@tanstack/react-query';
import { SECOND } from '@tyari/common/limits.js';
import { http } from '../services/http.js';
import { pageDataKey } from '../services/queryClient.js';

/** Fetched again when the socket tells of a change, and on a timer for what only time changes. */
export const KEPT_FRESH = { meta: { keptFresh: true }, refetchInterval: 15 * SECOND };

export const useServerData = (path, params, options) =>
  useQuery({
    queryKey: pageDataKey(path, params),
    queryFn: ({ signal }) => http.get(path, { params, signal }),
    ...options,
  });
