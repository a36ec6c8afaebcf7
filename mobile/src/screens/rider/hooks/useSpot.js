import { useQuery } from '@tanstack/react-query';
import { isInsideAreas } from '@tyari/common/geo.js';
import { useTranslation } from 'react-i18next';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { useServices } from '../../../hooks/useServices.js';

/** What to call a place or a bare point, and whether it is known to lie outside the service area. */
export function useSpot(place) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const { areas } = useServiceInfo();
  const spot = useQuery({
    ...rider.places.spotQuery(place),
    enabled: Boolean(place && !place.label),
  });
  const { label, detail } = (place?.label ? place : spot.data) ?? {};
  return {
    label: label ?? t(spot.isLoading ? 'rider.namingSpot' : 'rider.pinnedSpot'),
    detail,
    naming: spot.isLoading,
    outside: Boolean(place && areas && !isInsideAreas(place, areas)),
  };
}
