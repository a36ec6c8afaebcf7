import { useMutation } from '@tanstack/react-query';
import { mayTakeStep } from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { useServices } from '../../../../hooks/useServices.js';

export function useCancel(ride) {
  const { rider } = useServices();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => rider.rides.cancel(ride.id),
  });
  return {
    button: {
      disabled: !mayTakeStep('rider', 'cancel', ride.status),
      loading: isPending,
      onPress: () => setAsking(true),
    },
    asking,
    stopAsking: () => setAsking(false),
    confirm: mutate,
    // Once the rider is in the car, a cancel that failed no longer matters.
    refusal: ride.startedAt ? null : error,
  };
}
