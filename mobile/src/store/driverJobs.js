import { createSelector } from '@reduxjs/toolkit';
import { DRIVEN_STATUSES, isOpen } from '@tyari/common/rideStates.js';
import { selectStored } from './driverSlice.js';

/** A job is a ride as its driver sees it: the server's copy, plus the taps still in the outbox. */
function toJob(ride, { outbox, startedRideId }) {
  const unsent = outbox.filter(({ rideId }) => rideId === ride.id);
  const isUnsent = (call) => unsent.some((entry) => entry.call === call);
  const reached = [ride.status, ...unsent.map(({ body }) => body.status)];

  const open = isOpen(ride.status);
  const paid = ride.status === 'completed' || Boolean(ride.payment) || isUnsent('payment');
  const started = Boolean(ride.startedAt) || startedRideId === ride.id;

  return {
    ride,
    status: open ? DRIVEN_STATUSES.findLast((status) => reached.includes(status)) : ride.status,
    paid,
    paymentUnsent: isUnsent('payment') && !ride.payment,
    cardDeclined: Boolean(ride.cardDeclinedAt) || isUnsent('card-declined'),
    // A trip can be cancelled with the card already in the terminal. Only the driver knows.
    needsDriver: !paid && (open || started),
  };
}

export const selectJobs = createSelector(
  selectStored,
  (stored) => stored?.rides.map((ride) => toJob(ride, stored)) ?? [],
);

/** The job that fills the screen. */
export const selectActiveJob = (state) => selectJobs(state).find((job) => job.needsDriver);

/** The latest job that is over for the driver, until they dismiss it or the next one comes. */
export const selectEndedJob = (state) => selectJobs(state).findLast((job) => !job.needsDriver);

export const selectHasOpenRide = (state) => selectJobs(state).some((job) => isOpen(job.status));
