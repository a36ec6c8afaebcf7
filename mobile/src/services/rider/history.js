import { noop } from '@tanstack/react-query';
import { DAY } from '@tyari/common/limits.js';
import { newerRide } from '@tyari/common/rideStates.js';
import { HISTORY_KEY } from '../queryCache.js';

const MOST_PAGES_AT_ONCE = 5;

const ridesOf = (pages) => pages.flatMap((page) => page.rides);

/** The rider's rides, newest first. Each summary holds its receipt, so both can be read offline. */
export function createHistory({ api, queryClient }) {
  const storedPages = () => queryClient.getQueryData(HISTORY_KEY)?.pages ?? [];
  const find = (id) => ridesOf(storedPages()).find((ride) => ride.id === id);
  const fetchPage = (cursor) => api.get('/rides', { params: { cursor } });

  const changePages = (change) =>
    queryClient.setQueryData(HISTORY_KEY, (history) => history && { pages: change(history.pages) });

  /** What is stored beyond a fresh page, as one more page. Null if the page does not reach that far. */
  function storedAfter(page) {
    const stored = ridesOf(storedPages());
    const joint = stored.findIndex(({ id }) => id === page.rides.at(-1).id);
    if (joint < 0) return null;
    return { rides: stored.slice(joint + 1), nextCursor: storedPages().at(-1).nextCursor };
  }

  /** Fetches until it meets the stored rides, which takes one call unless many were missed. */
  async function fetchNewest(cursor = null, pagesLeft = MOST_PAGES_AT_ONCE) {
    const page = await fetchPage(cursor);
    if (!page.nextCursor) return [page];
    const rest = storedAfter(page);
    if (rest) return [page, rest];
    return pagesLeft > 1 ? [page, ...(await fetchNewest(page.nextCursor, pagesLeft - 1))] : [page];
  }

  const query = {
    queryKey: HISTORY_KEY,
    queryFn: async () => ({ pages: await fetchNewest() }),
    select: ({ pages }) => ({ rides: ridesOf(pages), hasOlder: Boolean(pages.at(-1).nextCursor) }),
    staleTime: 0,
  };

  return {
    query,
    find,
    keepForOffline: () => queryClient.query({ ...query, staleTime: DAY }).catch(noop),

    async fetchOlder() {
      const { nextCursor } = storedPages().at(-1);
      const page = await fetchPage(nextCursor);
      // Another fetch may have changed the end of the list meanwhile.
      changePages((pages) => (pages.at(-1).nextCursor === nextCursor ? [...pages, page] : pages));
    },

    update({ routeGeometry, car, workPhone, ...summary }) {
      const [latest] = ridesOf(storedPages());
      const isNew = !find(summary.id) && (!latest || summary.createdAt >= latest.createdAt);
      const withSummary = ({ rides, ...page }, index) => ({
        ...page,
        rides:
          isNew && index === 0
            ? [summary, ...rides]
            : rides.map((ride) => (ride.id === summary.id ? newerRide(ride, summary) : ride)),
      });
      changePages((pages) => pages.map(withSummary));
    },
  };
}
