import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../../hooks/useServices.js';

export function useCancel(ride) {
  const { rider } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => rider.rides.cancel(ride.id),
  });
  return {
    cancel: () => mutate(),
    cancelling: isPending,
    // Once the rider is in the car, a cancel that failed is old news.
    refusal: ride.startedAt ? null : error,
  };
}
