import { keptKey } from './queryCache.js';

export const serviceInfoQuery = (api) => ({
  queryKey: keptKey('service'),
  queryFn: () => api.get('/service'),
  // The socket says when it has changed.
  staleTime: Infinity,
});
