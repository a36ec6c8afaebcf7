import { SECOND } from '@tyari/common/limits.js';
import { keptKey } from '../queryCache.js';

const NEAREST_CAR_EVERY_MS = 30 * SECOND;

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
  const recentQuery = {
    ...lookUp('/places/recent', undefined, 'places'),
    queryKey: keptKey('recentPlaces'),
  };
  const spotQuery = (point) => ({
    ...lookUp('/places/reverse', pointOf(point), 'place'),
    staleTime: Infinity,
  });

  /** A place as the server takes it. A bare point gets the name of what is there. */
  async function named(place) {
    const label = place.label ?? (await queryClient.query(spotQuery(place))).label;
    return { ...pointOf(place), label: label ?? i18n.t('rider.pinnedSpot') };
  }

  return {
    savedQuery,
    recentQuery,
    spotQuery,
    named,
    searchQuery: (text, near) => lookUp('/places', { q: text, ...pointOf(near) }, 'places'),

    nearestCarQuery: (point) => ({
      ...lookUp('/cars/nearest', pointOf(point), 'pickupSeconds'),
      staleTime: 0,
      refetchInterval: NEAREST_CAR_EVERY_MS,
    }),

    async save({ kind, name, place }) {
      await api.post('/me/places', { kind, name, place: await named(place) });
      await queryClient.invalidateQueries(savedQuery);
    },

    async remove(id) {
      await api.delete(`/me/places/${id}`);
      await queryClient.invalidateQueries(savedQuery);
    },
  };
}
