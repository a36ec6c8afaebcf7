import { isDriven } from '@tyari/common/rideStates.js';

/** Gives each waiting ride, oldest first, the nearest free car. Every server may do so at once. */
export function createDispatchService({ db, bus, clock, background, roads, assignments }) {
  async function serve(ride, freeCars) {
    let outcome;
    do {
      const nearest = await roads.nearestOf([...freeCars], ride);
      if (!nearest) return;
      outcome = await assignments.assign(ride, nearest);
      if (outcome !== 'ride_changed') freeCars.delete(nearest.car);
    } while (outcome === 'car_taken');
  }

  const serveWaitingRides = background.coalesced('dispatch', async () => {
    const freeCars = new Set(await roads.freeCars());
    if (freeCars.size === 0) return;
    for (const ride of await db.Ride.findWaiting(clock.now())) {
      // Run apart, so that a ride that fails holds up no other.
      await background.run('dispatch of a ride', () => serve(ride, freeCars));
      if (freeCars.size === 0) return;
    }
  });

  // A ride outside the driven states either waits for a car or has just freed one.
  bus.on('ride', ({ status }) => isDriven(status) || serveWaitingRides());
  bus.on('shift', serveWaitingRides);

  return { serveWaitingRides };
}
