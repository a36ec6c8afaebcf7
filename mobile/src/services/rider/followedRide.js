import { skipToken } from '@tanstack/react-query';
import { isDriven, isOpen, newerRide } from '@tyari/common/rideStates.js';
import { keptKey } from '../queryCache.js';

export const FOLLOWED_RIDE_KEY = keptKey('followedRide');
const CAR_KEY = keptKey('car');
export const CAR_QUERY = { queryKey: CAR_KEY, queryFn: skipToken };

/**
 * The ride that holds the screen: from booking until the rider has seen how it ended. Its car is
 * kept apart, so that a new position reaches only what shows the car.
 */
export function createFollowedRide({ queryClient }) {
  const get = () => queryClient.getQueryData(FOLLOWED_RIDE_KEY) ?? null;
  const car = () => queryClient.getQueryData(CAR_KEY) ?? null;
  const laterCar = (received) =>
    received && car()?.recordedAt > received.recordedAt ? car() : received;

  function follow(ride) {
    const known = get();
    if (newerRide(known, ride) !== ride) return;
    if (known && known.id !== ride.id && isOpen(known.status) && !isOpen(ride.status)) return;
    const sameCar = known?.id === ride.id && known.driverId === ride.driverId;
    queryClient.setQueryData(CAR_KEY, sameCar ? laterCar(ride.car) : ride.car);
    queryClient.setQueryData(FOLLOWED_RIDE_KEY, { ...ride, car: null });
  }

  return {
    get,
    car,
    follow,

    update(ride) {
      if (isOpen(ride.status) || ride.id === get()?.id) follow(ride);
    },

    markShared: (shared) =>
      queryClient.setQueryData(FOLLOWED_RIDE_KEY, (ride) => ride && { ...ride, shared }),

    moveCar({ rideId, type, ...received }) {
      if (get()?.id === rideId && isDriven(get().status))
        queryClient.setQueryData(CAR_KEY, laterCar(received));
    },

    dismiss() {
      queryClient.setQueryData(FOLLOWED_RIDE_KEY, null);
    },
  };
}
