import { isInsideAreas } from '@tyari/common/geo.js';
import { DRIVER_SEARCH_MS } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { SHORTEST_RIDE } from './eligibility.js';
import { createRoadPlanner } from './roadPlanner.js';

/**
 * The reservations that could leave a new ride without a car. Planning them keeps the rider waiting,
 * so they are not routed, and are left out while there are more idle cars than they need.
 */
function rivalsAmong(reservations, cars) {
  if (cars.filter(({ freeAt }) => !freeAt).length > reservations.length) return [];
  return reservations.map((reservation) => ({ ...reservation, isNotRouted: true }));
}

export function createPickupTimeService({ db, clock, areas, roads, reservationStarts }) {
  /**
   * The seconds until pickup that the planner would give a ride booked now, from the cars that no
   * other ride waits for. Null with no such car. `routing` is the trip's route, if there is one yet.
   */
  async function estimate(riderId, pickup, routing) {
    // No car would come, and routing to a far spot is the costliest there is.
    if (!isInsideAreas(pickup, await areas.active())) return null;
    const now = clock.now();
    const reservations = await reservationStarts.findPlannable(now);
    const [fleet, pairs] = await Promise.all([
      db.planning.readCarsFor(reservations, now),
      db.SeparatedPair.readOf(riderId),
    ]);
    const cars = fleet.filter(({ isAwaited }) => !isAwaited);
    const reserved = rivalsAmong(reservations, cars);
    const plan = createRoadPlanner(roads);
    const ride = {
      pickup,
      deadlineAt: later(now, DRIVER_SEARCH_MS),
      barredDriverIds: pairs.map(({ driverId }) => driverId),
      ...SHORTEST_RIDE,
    };

    // The nearest cars are routed while the trip is. Its length may then rule some of them out.
    const [trip] = await Promise.all([routing, plan({ rides: [ride, ...reserved], cars, now })]);
    const length = trip && {
      tripMetres: trip.metres,
      tripSeconds: trip.seconds,
      dropoff: trip.points.at(-1),
    };
    const matches = await plan({ rides: [{ ...ride, ...length }, ...reserved], cars, now });
    return matches.find((match) => !match.ride.isReservation)?.pickupSeconds ?? null;
  }

  return { estimate };
}
