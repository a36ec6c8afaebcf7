import { noop } from '@tanstack/react-query';
import { keptKey } from '../queryCache.js';

/** The rider's reservations, which stay on the phone so that they can be read offline. */
export function createReservations({ api, queryClient }) {
  const queryKey = keptKey('reservations');
  const query = {
    queryKey,
    queryFn: async () => (await api.get('/reservations')).reservations,
    // The socket says when they have changed.
    staleTime: Infinity,
  };

  // A reply that is already under way may predate the change.
  async function refresh() {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.query({ ...query, staleTime: 0 }).catch(noop);
  }

  /** A failure may be a lost reply, or mean that the reservation is no longer as it is shown. */
  async function change(call) {
    try {
      const { reservation } = await call;
      queryClient.setQueryData(queryKey, (known = []) => [
        ...known.filter(({ id }) => id !== reservation.id),
        reservation,
      ]);
    } catch (error) {
      refresh();
      throw error;
    }
  }

  return {
    query,
    refresh,
    /** Safe to repeat: the same quote gives the same reservation. */
    reserve: (booking) => change(api.post('/reservations', booking)),
    move: (id, pickupAt) => change(api.patch(`/reservations/${id}`, { pickupAt })),
    cancel: (id) => change(api.post(`/reservations/${id}/cancel`, {})),
  };
}
