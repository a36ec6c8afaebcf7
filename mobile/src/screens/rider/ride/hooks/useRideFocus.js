import { QueryObserver } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useServices } from '../../../../hooks/useServices.js';
import { CAR_QUERY } from '../../../../services/rider/followedRide.js';
import { carToFrame, pointsToFrame } from '../framing.js';

/** The points for the camera. It watches the car from outside React, and renders only to reframe. */
export function useRideFocus(ride) {
  const { queryClient, rider } = useServices();
  const { status } = ride;
  const [framed, setFramed] = useState({ status, car: rider.followed.car() });
  if (framed.status !== status) setFramed({ status, car: rider.followed.car() });

  const onCarMoved = useEffectEvent((move) => {
    const car = carToFrame(ride, framed.car, move);
    if (car !== framed.car) setFramed({ status, car });
  });

  useEffect(() => {
    let from = rider.followed.car();
    return new QueryObserver(queryClient, CAR_QUERY).subscribe(({ data: to }) => {
      onCarMoved({ from, to });
      from = to;
    });
  }, [queryClient, rider]);

  return useMemo(() => pointsToFrame(ride, framed.car), [ride, framed.car]);
}
