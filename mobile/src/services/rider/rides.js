import { isOpen, newerRide } from '@tyari/common/rideStates.js';
import { pickupForgotten } from '../../store/pickupSlice.js';
import { FOLLOWED_RIDE_KEY } from './followedRide.js';

const rideKey = (id) => ['ride', id];

/** What a rider does with a ride. Every copy that the server sends goes through `remember`. */
export function createRides({ api, queryClient, store, places, history, followed }) {
  function remember(received) {
    const ride = newerRide(queryClient.getQueryData(rideKey(received.id)), received);
    queryClient.setQueryData(rideKey(ride.id), ride);
    history.update(ride);
    followed.update(ride);
    return ride;
  }

  const rememberReply = ({ ride }) => remember(ride);
  const fetchRide = (id) => api.get(`/rides/${id}`).then(rememberReply);
  const catchUp = () => queryClient.invalidateQueries({ queryKey: FOLLOWED_RIDE_KEY });

  // The call may have been carried out, and only its reply lost.
  function catchUpAndFail(error) {
    if (!error.status || error.code === 'ride_in_progress') catchUp();
    throw error;
  }

  async function findFollowedRide() {
    const { ride } = await api.get('/rides/current');
    const known = followed.get();
    if (ride) remember(ride);
    else if (known && isOpen(known.status)) await fetchOutcome(known.id);
    return followed.get();
  }

  const fetchOutcome = (id) =>
    fetchRide(id).catch((error) => {
      if (error.code !== 'not_found') throw error;
      followed.dismiss();
    });

  const unlessRated = (instead) => (error) => {
    if (error.code !== 'already_rated') throw error;
    return instead();
  };

  const addFeedback = (id, feedback) =>
    api.post(`/rides/${id}/feedback`, { feedback }).then(
      rememberReply,
      unlessRated(() => fetchRide(id)),
    );

  return {
    remember,
    catchUp,
    followedQuery: {
      queryKey: FOLLOWED_RIDE_KEY,
      queryFn: findFollowedRide,
      initialData: null,
      staleTime: Infinity,
    },
    rideQuery: (id) => ({ queryKey: rideKey(id), queryFn: () => fetchRide(id) }),

    quoteQuery: (ends, pickupAt) => ({
      queryKey: ['quote', ends, pickupAt],
      async queryFn() {
        const [pickup, dropoff] = await Promise.all([ends.pickup, ends.dropoff].map(places.named));
        return (await api.post('/quotes', { pickup, dropoff, pickupAt })).quote;
      },
      // Each visit gets a quote of its own, and it never changes under the rider's eyes.
      staleTime: Infinity,
      gcTime: 0,
    }),

    /** Safe to repeat after a lost reply: the same quote gives the same ride. */
    async book({ quoteId, pickupNote }) {
      const reply = await api.post('/rides', { quoteId, pickupNote }).catch(catchUpAndFail);
      followed.follow(rememberReply(reply));
    },

    /** Back to Home, once the rider has seen how the ride ended. By now they are somewhere else. */
    finish() {
      store.dispatch(pickupForgotten());
      queryClient.invalidateQueries(places.recentQuery);
      followed.dismiss();
    },

    editPickupNote: (id, pickupNote) =>
      api.put(`/rides/${id}/pickup-note`, { pickupNote }).then(rememberReply, catchUpAndFail),

    sendMessage: (id, code) =>
      api.post(`/rides/${id}/messages`, { code }).then(rememberReply, catchUpAndFail),

    open: (id) => fetchRide(id).then(followed.follow, catchUp),
    cancel: (id) => api.post(`/rides/${id}/cancel`, {}).then(rememberReply, catchUpAndFail),

    /** Ends with the server's rating in the cache. An earlier one keeps its stars, and gains the text. */
    rate: (id, rating) =>
      api.post(`/rides/${id}/rating`, rating).then(
        rememberReply,
        unlessRated(() => (rating.feedback ? addFeedback(id, rating.feedback) : fetchRide(id))),
      ),

    async startSharing(id) {
      const { url } = await api.post(`/rides/${id}/share`);
      followed.markShared(true);
      return url;
    },

    async stopSharing(id) {
      await api.delete(`/rides/${id}/share`).catch(catchUpAndFail);
      followed.markShared(false);
    },

    receiptPdf: (id) => api.get(`/rides/${id}/receipt.pdf`, { responseType: 'arraybuffer' }),
    creditNotePdf: (id, number) =>
      api.get(`/rides/${id}/credit-note.pdf`, { params: { number }, responseType: 'arraybuffer' }),
  };
}
