import { nextTripStatus } from '@tyari/common/rideStates.js';
import { selectJobs } from '../../store/driverJobs.js';
import { offerClosed, paymentHandedOver } from '../../store/driverSlice.js';

/** What a driver does with a ride. */
export function createTrip({ api, store, outbox, rideSync, tapPosition }) {
  const jobFor = (rideId) => selectJobs(store.getState()).find(({ ride }) => ride.id === rideId);

  const withPosition = (body) => ({ ...body, ...tapPosition.read() });
  const queue = (rideId, call, body) => outbox.add(rideId, call, withPosition(body));

  // These decide whose ride it is or go stale, so they can't wait in the outbox.
  async function sendNow(rideId, call, body) {
    try {
      return await api.post(`/rides/${rideId}/${call}`, withPosition(body));
    } catch (error) {
      // The ride may have moved on, or only the reply may have been lost.
      rideSync.refresh();
      throw error;
    }
  }

  return {
    /** Takes the step that leads to `status`, unless it has been taken. */
    async advance(rideId, status) {
      if (nextTripStatus(jobFor(rideId)?.status) !== status) return;
      if (status === 'en_route')
        rideSync.receive((await sendNow(rideId, 'status', { status })).ride);
      else queue(rideId, 'status', { status });
    },

    async decline(rideId) {
      await sendNow(rideId, 'decline');
      rideSync.finish(rideId);
    },

    async cancel(rideId, reason) {
      rideSync.receive((await sendNow(rideId, 'cancel', { reason })).ride);
    },

    async sendMessage(rideId, code) {
      rideSync.receive((await sendNow(rideId, 'messages', { code })).ride);
    },

    reportDeclinedCard(rideId) {
      if (jobFor(rideId)?.cardDeclined === false) queue(rideId, 'card-declined');
    },

    confirmPayment(rideId, approvalRef) {
      const job = jobFor(rideId);
      if (!job || job.paid) return;
      queue(rideId, 'payment', { amount: job.ride.fare, ...(approvalRef && { approvalRef }) });
    },

    reportNotCharged(rideId) {
      if (!jobFor(rideId)) return;
      outbox.add(rideId, 'not-charged');
      rideSync.finish(rideId);
    },

    /** Stops sending a refused payment. Its ride still counts as paid on this phone. */
    handOverPayment: (entry) => store.dispatch(paymentHandedOver(entry)),

    closeExpiredOffer: (rideId) => store.dispatch(offerClosed(rideId)),

    /** Removes an ended ride from the screen. */
    dismiss: rideSync.finish,
  };
}
