import { useQuery } from '@tanstack/react-query';
import { SECOND } from '@tyari/common/limits.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices.js';
import { selectSocketUp } from '../store/deviceSlice.js';

const POLL_EVERY_MS = 10 * SECOND;

function stageOf(ride) {
  if (!ride) return { stage: 'none' };
  if (isOpen(ride.status)) return { stage: 'open', rideId: ride.id };
  return { stage: ride.status === 'completed' ? 'paid' : 'failed', rideId: ride.id };
}

/** Keeps the followed ride true to the server, and says how far it has come. */
export function useRideStage() {
  const { rider } = useServices();
  const socketUp = useSelector(selectSocketUp);
  return useQuery({
    ...rider.rides.followedQuery,
    select: stageOf,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    // Some networks pass requests but no WebSocket, and catching up after a gap can itself fail.
    refetchInterval: ({ state }) =>
      (Boolean(state.error) || (!socketUp && isOpen(state.data?.status))) && POLL_EVERY_MS,
  }).data;
}
