import { useQuery } from '@tanstack/react-query';
import { CAR_STALE_AFTER_MS } from '@tyari/common/limits.js';
import { useClock } from '../../../../hooks/useClock.js';
import { CAR_QUERY } from '../../../../services/rider/followedRide.js';

/** The last known position. Whatever uses this renders every five seconds, so keep that small. */
export function useCar() {
  const { data: car } = useQuery(CAR_QUERY);
  const stale = useClock((now) => !car || now - Date.parse(car.recordedAt) > CAR_STALE_AFTER_MS);
  return { car, stale };
}
