import { QueryObserver, skipToken } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useServices } from '../../../../hooks/useServices.js';
import { CAR_KEY } from '../../../../services/rider/followedRide.js';
import { needsReframing, pointsToFrame } from '../framing.js';

/** The points for the camera. It watches the car from outside React, and renders only to reframe. */
export function useRideFocus(ride) {
  const { queryClient, rider } = useServices();
  const [framed, setFramed] = useState({ status: ride.status, car: rider.followed.car() });
  const reframe = () => setFramed({ status: ride.status, car: rider.followed.car() });
  if (framed.status !== ride.status) reframe();

  const onCarMoved = useEffectEvent(() => {
    if (needsReframing(ride, framed.car, rider.followed.car())) reframe();
  });
  useEffect(
    () =>
      new QueryObserver(queryClient, { queryKey: CAR_KEY, queryFn: skipToken }).subscribe(() =>
        onCarMoved(),
      ),
    [queryClient],
  );

  return useMemo(() => pointsToFrame(ride, framed.car), [ride, framed.car]);
}
