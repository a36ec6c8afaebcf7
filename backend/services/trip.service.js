import { MINUTE, NO_SHOW_AFTER_MS } from '@tyari/common/limits.js';
import { NO_SHOW_REASON, RIDE_STEPS, TRIP_STEPS } from '@tyari/common/rideStates.js';
import { locked } from '../models/columns.js';
import { Refusal } from '../utils/refusal.js';

function checkCancelReason(ride, role, reason, now) {
  if (role !== 'rider' && !reason) throw new Refusal('reason_required');
  if (role !== 'driver' || reason !== NO_SHOW_REASON) return;
  // Counted from when the rider was told, which is later than the tap if the driver had no signal.
  if (ride.status !== 'arrived' || now - ride.statusAt < NO_SHOW_AFTER_MS) {
    throw new Refusal('no_show_too_soon', { minutes: NO_SHOW_AFTER_MS / MINUTE });
  }
}

/** What people do to a ride: drive it on, cancel it and rate it. */
export function createTripService({ db, moveRide }) {
  const WRITE_BY_STEP = {
    async accept(ride, transaction) {
      const driver = await db.Driver.findByPk(ride.driverId, locked(transaction));
      if (!driver.onShift) throw new Refusal('not_on_shift');
    },
    async start(ride, transaction) {
      ride.etaSeconds = (await db.Quote.findByPk(ride.quoteId, { transaction })).tripSeconds;
    },
    arrive: (ride) => ride.set({ etaSeconds: null }),
    end: (ride) => ride.set({ etaSeconds: null }),
  };

  function advance(command, status) {
    const step = TRIP_STEPS[status];
    return moveRide(command, (ride, transaction) => {
      // A ride that ops completed from the slip has passed steps that were never stamped.
      if (ride[RIDE_STEPS[step].stamp] || ride.status === 'completed') return null;
      return { step, write: () => WRITE_BY_STEP[step](ride, transaction) };
    });
  }

  function cancel(command, reason = null) {
    const { role } = command.actor;
    return moveRide(command, (ride) => {
      if (ride.status === 'cancelled') return null;
      const write = ({ now }) => {
        checkCancelReason(ride, role, reason, now);
        ride.set({ cancelledBy: role, cancelReason: reason });
      };
      return { step: 'cancel', note: reason, write };
    });
  }

  const rate = (command, { stars, feedback }) =>
    moveRide(command, ({ id: rideId, driverId }, transaction) => ({
      step: 'rate',
      async write({ now }) {
        if (await db.Rating.findByPk(rideId, { transaction })) throw new Refusal('already_rated');
        await db.Rating.create(
          { rideId, driverId, stars, feedback, createdAt: now },
          { transaction },
        );
      },
    }));

  return { advance, cancel, rate };
}
