import { isInsideAreas } from '@tyari/common/geo.js';
import { DRIVER_SEARCH_MS } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { SHORTEST_RIDE } from './eligibility.js';

export function createPickupTimeService({ db, clock, areas, roadPlanner, reservationStarts }) {
  /**
   * The cars that no ride waits for, and the reservations that could leave a new ride without one.
   * Planning those keeps the rider waiting, so they are not routed, and are left out while there are
   * more idle cars than they need.
   */
  async function readCarsAndRivals(now) {
    const [soonFree, reservations] = await Promise.all([
      db.planning.readCars(now),
      reservationStarts.findPlannable(now),
    ]);
    const idleCount = soonFree.filter(({ freeAt }) => !freeAt).length;
    const rivals = idleCount > reservations.length ? [] : reservations;
    const cars = rivals.length > 0 ? await db.planning.readAllCars(now) : soonFree;
    return {
      cars: cars.filter(({ isAwaited }) => !isAwaited),
      reserved: rivals.map((reservation) => ({ ...reservation, isNotRouted: true })),
    };
  }

  /**
   * The seconds until pickup that the planner would give a ride booked now, or null if it would get no
   * car. `routing` is the trip's route, if there is one yet.
   */
  async function estimate(riderId, pickup, routing) {
    // No car would come, and routing to a far spot is the costliest there is.
    if (!isInsideAreas(pickup, await areas.active())) return null;
    const now = clock.now();
    const [{ cars, reserved }, pairs] = await Promise.all([
      readCarsAndRivals(now),
      db.SeparatedPair.readOf(riderId),
    ]);
    const ride = {
      pickup,
      deadlineAt: later(now, DRIVER_SEARCH_MS),
      barredDriverIds: pairs.map(({ driverId }) => driverId),
      ...SHORTEST_RIDE,
    };

    roadPlanner.forgetDrivesTo(pickup);
    // The nearest cars are routed while the trip is. Its length may then rule some of them out.
    const [trip] = await Promise.all([
      routing,
      roadPlanner.plan({ rides: [ride, ...reserved], cars, now }),
    ]);
    const length = trip && {
      tripMetres: trip.metres,
      tripSeconds: trip.seconds,
      dropoff: trip.points.at(-1),
    };
    const matches = await roadPlanner.plan({
      rides: [{ ...ride, ...length }, ...reserved],
      cars,
      now,
    });
    return matches.find((match) => !match.ride.isReservation)?.pickupSeconds ?? null;
  }

  return { estimate };
}
