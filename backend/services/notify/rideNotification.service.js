import { DRIVER_ANSWER_MS, HOUR, SECOND } from '@tyari/common/limits.js';

const EVENTS_BY_STEP = {
  assign: { driver: 'ride_assigned' },
  release: { driver: 'ride_lost' },
  give_up: { driver: 'ride_lost', rider: 'no_driver' },
  replace_car: { driver: 'ride_lost', rider: 'car_replaced' },
  accept: { rider: 'driver_en_route' },
  arrive: { rider: 'driver_arrived' },
  cancel: { driver: 'ride_cancelled', rider: 'ride_cancelled' },
};

// A tap that arrives late comes out of a driver's outbox, and the next may be right behind it.
const LATE_AFTER_MS = 30 * SECOND;
const OUTBOX_EMPTY_AFTER_MS = 5 * SECOND;

/** How an event differs from a push that holds while the ride keeps its state and its driver. */
const OPTIONS_BY_EVENT = {
  ride_assigned: ({ deadlineAt, statusAt }) => ({ lifeMs: deadlineAt - statusAt }),
  ride_lost: () => ({ whileRide: {} }),
  // The next car may be assigned in the same moment.
  car_replaced: () => ({ whileRide: {}, lifeMs: DRIVER_ANSWER_MS }),
  receipt_ready: () => ({ whileRide: null, lifeMs: 6 * HOUR }),
  driver_arrived: () => ({ channel: 'push_or_sms' }),
};

/** A ride that the desk booked may have a rider with no app, who then gets each event as a text. */
const CALLER_EVENTS_BY_STEP = {
  pay: { rider: 'receipt_ready' },
  settle: { rider: 'receipt_ready' },
};
const CALLER_LINKS = { driver_en_route: 'tracking', receipt_ready: 'receipt' };

/** Someone who booked ahead may be waiting with the app closed. */
const isBrokenPromise = ({ pickupAt, status }) =>
  pickupAt && ['cancelled', 'no_driver'].includes(status);

export function createRideNotificationService({ notifier }) {
  /** Tells the rider and the driver of a step. No one is told of what they did themselves. */
  async function announce(ride, rideEvent, transaction) {
    const { step, before, actorRole, driverId, happenedAt, recordedAt } = rideEvent;
    const userIds = { rider: ride.riderId, driver: driverId };
    const isForCaller = ride.linkOrigin !== null;
    const events = { ...EVENTS_BY_STEP[step], ...(isForCaller && CALLER_EVENTS_BY_STEP[step]) };
    // The rider has not been told of a car whose driver never set out.
    if (step === 'replace_car' && before === 'assigned') delete events.rider;

    for (const [role, event] of Object.entries(events)) {
      if (role === actorRole || !userIds[role]) continue;
      const notification = {
        userId: userIds[role],
        event,
        rideId: ride.id,
        whileRide: { status: ride.status, driverId: ride.driverId },
        delayMs: recordedAt - happenedAt > LATE_AFTER_MS ? OUTBOX_EMPTY_AFTER_MS : 0,
        ...OPTIONS_BY_EVENT[event]?.(ride),
        ...(isForCaller &&
          role === 'rider' && { channel: 'push_or_sms', link: CALLER_LINKS[event] }),
        ...(role === 'rider' && isBrokenPromise(ride) && { channel: 'push_or_sms' }),
      };
      await notifier.send(notification, transaction);
    }
  }

  return { announce };
}
