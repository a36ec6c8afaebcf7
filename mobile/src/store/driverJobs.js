import { createSelector } from '@reduxjs/toolkit';
import { DRIVEN_STATUSES, isOpen } from '@tyari/common/rideStates.js';
import { isAlarm, selectOutbox, selectStored } from './driverSlice.js';

/** A job is a ride as its driver sees it: the server's copy, plus the taps still in the outbox. */
function toJob(ride, { outbox, startedRideId, handedOverIds }) {
  const unsent = outbox.filter(({ rideId }) => rideId === ride.id);
  const isUnsent = (call) => unsent.some((entry) => entry.call === call);
  const reached = [ride.status, ...unsent.map(({ body }) => body.status)];

  const open = isOpen(ride.status);
  const recorded = ride.status === 'completed' || Boolean(ride.payment);
  const paymentUnsent = !recorded && isUnsent('payment');
  const handedOver = !recorded && handedOverIds.includes(ride.id);
  const paid = recorded || paymentUnsent || handedOver;
  // A trip can be cancelled with the card already in the terminal. The server asks about that,
  // except while it has yet to learn that the trip began.
  const mayBeCharged = ride.chargeQuestion
    ? ride.chargeQuestion === 'open' && !isUnsent('not-charged')
    : Boolean(ride.startedAt) || startedRideId === ride.id;

  return {
    ride,
    status: open ? DRIVEN_STATUSES.findLast((status) => reached.includes(status)) : ride.status,
    paid,
    paymentUnsent,
    handedOver,
    cardDeclined: Boolean(ride.cardDeclinedAt) || isUnsent('card-declined'),
    cancelledByOthers: !paid && ride.status === 'cancelled' && ride.cancelledBy !== 'driver',
    needsDriver: !paid && (open || mayBeCharged),
  };
}

export const selectJobs = createSelector(
  selectStored,
  (stored) => stored?.rides.map((ride) => toJob(ride, stored)) ?? [],
);

/** The job that fills the screen. An open ride has a rider waiting, so it goes before a question. */
export function selectActiveJob(state) {
  const jobs = selectJobs(state).filter((job) => job.needsDriver);
  return jobs.find((job) => isOpen(job.status)) ?? jobs[0];
}

/** The latest job that is over for the driver, until they dismiss it or the next one replaces it. */
export const selectEndedJob = (state) => selectJobs(state).findLast((job) => !job.needsDriver);

export const selectHasOpenRide = (state) => selectJobs(state).some((job) => isOpen(job.status));

/** A ride's taps that are still on their way. Never a silent alarm, which no screen may betray. */
export const selectWaitingTaps = createSelector(selectOutbox, (outbox) =>
  outbox.filter((entry) => !entry.refusal && !isAlarm(entry)),
);
