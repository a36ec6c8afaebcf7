import { useMutation, useQuery } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useServices } from '../../../../hooks/useServices.js';

export function useBooking(ends) {
  const { rider, queryClient } = useServices();
  const quoteQuery = rider.rides.quoteQuery(ends);
  const quoting = useQuery(quoteQuery);

  const booking = useMutation({
    // A new key clears the last refusal, which was about other places.
    mutationKey: quoteQuery.queryKey,
    mutationFn: (note) =>
      rider.rides.book({ quoteId: quoting.data.id, pickupNote: note.trim() || undefined }),
    onSuccess() {
      notificationAsync(NotificationFeedbackType.Success);
    },
    onError({ body }) {
      if (body?.quote) queryClient.setQueryData(quoteQuery.queryKey, body.quote);
    },
  });
  const renewed = booking.error?.code === 'quote_expired';

  return {
    quote: quoting.data,
    quoting,
    confirm: booking.mutate,
    confirming: booking.isPending,
    renewed,
    refusal: renewed ? null : booking.error,
  };
}
