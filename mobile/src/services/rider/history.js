import { noop } from '@tanstack/react-query';
import { DAY } from '@tyari/common/limits.js';
import { newerRide } from '@tyari/common/rideStates.js';
import { keptKey } from '../queryCache.js';

const PAGES_KEPT_UNASKED = 5;

/** The rider's rides, newest first. Each summary holds its receipt, so both can be read offline. */
export function createHistory({ api, queryClient }) {
  const query = {
    queryKey: keptKey('history'),
    queryFn: ({ pageParam }) => api.get('/rides', { params: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  };
  const pages = () => queryClient.getQueryData(query.queryKey)?.pages ?? [];
  const find = (id) =>
    pages()
      .flatMap((page) => page.rides)
      .find((ride) => ride.id === id);

  return {
    query,
    find,

    keepForOffline: () =>
      queryClient
        .infiniteQuery({
          ...query,
          staleTime: DAY,
          pages: Math.max(PAGES_KEPT_UNASKED, pages().length),
        })
        .catch(noop),

    update({ routeGeometry, car, workPhone, ...summary }) {
      const latest = pages()[0]?.rides[0];
      const isNew = !find(summary.id) && (!latest || summary.createdAt >= latest.createdAt);
      const withSummary = ({ rides, ...page }, index) => ({
        ...page,
        rides:
          isNew && index === 0
            ? [summary, ...rides]
            : rides.map((ride) => (ride.id === summary.id ? newerRide(ride, summary) : ride)),
      });
      queryClient.setQueryData(
        query.queryKey,
        (history) => history && { ...history, pages: history.pages.map(withSummary) },
      );
    },
  };
}
