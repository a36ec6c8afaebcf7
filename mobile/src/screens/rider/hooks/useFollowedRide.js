import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices.js';

export function useFollowedRide() {
  const { rider } = useServices();
  return useQuery(rider.rides.followedQuery).data;
}
