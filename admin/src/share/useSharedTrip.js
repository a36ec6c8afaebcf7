import { useQuery } from '@tanstack/react-query';
import { CAR_STALE_AFTER_MS, FIX_EVERY_MS, REQUEST_TIMEOUT_MS } from '@tyari/common/limits.js';

async function fetchTrip() {
  const response = await fetch(`${window.location.pathname.replace(/\/$/, '')}/trip`, {
    cache: 'no-store',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // A link that was cut short in a chat is as dead as one whose ride has ended.
  if ([400, 404].includes(response.status)) return { trip: null };
  if (!response.ok) throw new Error(response.statusText);

  const { trip } = await response.json();
  const carAgeMs = response.headers.get('X-Server-Time') - Date.parse(trip.car?.recordedAt);
  return { trip, isCarStale: carAgeMs > CAR_STALE_AFTER_MS };
}

/** `trip` is undefined until it has loaded, and null once the link is dead, which ends the polling. */
export function useSharedTrip() {
  const { data, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: ['trip'],
    queryFn: fetchTrip,
    refetchInterval: ({ state }) => state.data?.trip !== null && FIX_EVERY_MS.onRide,
    // The next poll is the retry.
    retry: false,
    networkMode: 'always',
  });
  return { ...data, isUnreachable: errorUpdatedAt > dataUpdatedAt };
}
