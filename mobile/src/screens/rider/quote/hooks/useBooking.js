import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isOpen } from '@tyari/common/rideStates.js';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useServices } from '../../../../hooks/useServices.js';

const NEEDS_OTHER_TIME = ['time_unavailable', 'time_out_of_range'];

export function useBooking(ends, pickupAt) {
  const navigation = useNavigation();
  const { rider, queryClient } = useServices();
  const quoteQuery = rider.rides.quoteQuery(ends, pickupAt);
  const quoting = useQuery(quoteQuery);

  /** Ends on Home, which shows the next reservation. */
  async function reserve(booking) {
    await rider.reservations.reserve(booking);
    navigation.popToTop();
    const ride = rider.followed.get();
    if (ride && !isOpen(ride.status)) rider.rides.finish();
  }

  const booking = useMutation({
    // A new key clears the last refusal, which was about other places or another time.
    mutationKey: quoteQuery.queryKey,
    mutationFn(note) {
      const confirm = quoting.data.pickupAt ? reserve : rider.rides.book;
      return confirm({ quoteId: quoting.data.id, pickupNote: note.trim() || undefined });
    },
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
    timeRefusal: [quoting.error, booking.error].find((error) =>
      NEEDS_OTHER_TIME.includes(error?.code),
    ),
    refusal: renewed ? null : booking.error,
  };
}
