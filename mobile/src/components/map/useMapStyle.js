import { useQuery } from '@tanstack/react-query';
import { HOUR } from '@tyari/common/limits.js';
import { LOWEST_LABEL_LAYER } from '@tyari/common/mapLayers.js';
import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { keptKey } from '../../services/queryCache.js';
import { useTheme } from '../../styles/theme/index.js';

const blankStyle = (colors) => ({
  version: 8,
  sources: {},
  layers: [
    { id: 'blank', type: 'background', paint: { 'background-color': colors.surfaceMuted } },
    // Overlays are placed below this layer, so it has to exist.
    { id: LOWEST_LABEL_LAYER, type: 'background', layout: { visibility: 'none' } },
  ],
});

/**
 * The base map's style, saved on the phone, or a blank one until it has first arrived. Given an
 * address, Mapbox would show no marker until the style had loaded, and would not retry a failure.
 */
export function useMapStyle() {
  const { api } = useServices();
  const { colors, scheme } = useTheme();
  const { data } = useQuery({
    queryKey: keptKey('mapStyle', scheme),
    queryFn: () => api.get('/map/style.json', { params: { scheme } }),
    staleTime: HOUR,
    retry: true,
  });
  return useMemo(() => data ?? blankStyle(colors), [data, colors]);
}
