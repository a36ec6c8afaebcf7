import { SECOND } from '@tyari/common/limits.js';
import { listResults } from '@tyari/common/places.js';
import { keptKey } from '../queryCache.js';

const NEAREST_CAR_EVERY_MS = 30 * SECOND;
const QUOTED_PICKUP_EVERY_MS = 10 * SECOND;

const pointOf = (place) => place && { lat: place.lat, lng: place.lng };

export function createPlaces({ api, queryClient, i18n }) {
  const lookUp = (url, params, field) => ({
    queryKey: [url, params],
    queryFn: async () => (await api.get(url, { params }))[field],
  });

  const savedQuery = {
    ...lookUp('/me/places', undefined, 'savedPlaces'),
    queryKey: keptKey('savedPlaces'),
  };
  const listSaved = () => queryClient.invalidateQueries(savedQuery);
  const recentQuery = {
    ...lookUp('/places/recent', undefined, 'places'),
    queryKey: keptKey('recentPlaces'),
  };
  const spotQuery = (point) => ({
    ...lookUp('/places/reverse', pointOf(point), 'place'),
    staleTime: Infinity,
  });

  function searchQuery(text, near) {
    const params = { q: text, ...pointOf(near) };
    return {
      queryKey: ['/places', params],
      queryFn: async () => {
        const reply = await api.get('/places', { params });
        return { places: listResults(reply), problem: reply.problem };
      },
    };
  }

  /** A place as the server takes it. A bare point gets the name of what is there. */
  async function named(place) {
    const { label, detail } = place.label ? place : await queryClient.query(spotQuery(place));
    return { ...pointOf(place), label: label ?? i18n.t('rider.pinnedSpot'), detail };
  }

  const nearestCarQuery = (point) => ({
    ...lookUp('/cars/nearest', pointOf(point), 'pickupSeconds'),
    staleTime: 0,
    refetchInterval: NEAREST_CAR_EVERY_MS,
  });

  // Also after a failure, since only the reply may have been lost.
  const thenListSaved = (change) =>
    change.then(listSaved, (error) => {
      listSaved();
      throw error;
    });

  return {
    savedQuery,
    listSaved,
    recentQuery,
    spotQuery,
    named,
    searchQuery,
    nearestCarQuery,

    /** A quote's fare stands still, but cars come and go while the rider looks at it. */
    quotedPickupQuery: (quote) => ({
      ...nearestCarQuery(quote.pickup),
      queryKey: ['quotedPickup', quote.id],
      initialData: quote.pickupSeconds,
      staleTime: QUOTED_PICKUP_EVERY_MS,
      refetchInterval: QUOTED_PICKUP_EVERY_MS,
    }),

    add: async ({ kind, name, place }) =>
      thenListSaved(
        api.post('/me/places', { kind, name, place: await named(place), replace: false }),
      ),

    /** `name` or `place` is left out when it did not change. */
    edit: async (id, { name, place }) =>
      thenListSaved(api.patch(`/me/places/${id}`, { name, place: place && (await named(place)) })),

    remove: (id) => thenListSaved(api.delete(`/me/places/${id}`)),
  };
}
