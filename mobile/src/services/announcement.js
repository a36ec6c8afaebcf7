import { skipToken } from '@tanstack/react-query';
import { keptKey } from './queryCache.js';

export const announcementQuery = (api) => ({
  queryKey: keptKey('announcement'),
  queryFn: () => api.get('/announcement'),
  // The socket says when it has changed.
  staleTime: Infinity,
});

/** The id of the last announcement that the user closed. */
export const CLOSED_ANNOUNCEMENT = { queryKey: keptKey('closedAnnouncement'), queryFn: skipToken };
