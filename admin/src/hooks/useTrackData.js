import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { http } from '../services/http.js';
import { useMay } from './useMay.js';

/** Every reading is logged, so it is read once a visit, and again when the ride's state changes. */
export const useTrackData = (ride) =>
  useQuery({
    queryKey: ['track', ride.id, ride.status],
    queryFn: () => http.get(`/ops/rides/${ride.id}/track`),
    enabled: useMay('dispatch') && Boolean(ride.pickup),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
