// A rule takes the town and the expected demand, and gives `assign` and `spread`. At each tick, these
// answer which cars go to which rides, and which go to wait elsewhere.
import { DRIVER_SEARCH_MS, MINUTE, PAYING_MS } from '@tyari/common/limits.js';
import { isToBeSent, planRides } from '../../backend/services/dispatch/planner.js';
import {
  ADVISE_EVERY_MS,
  COVERS_WITHIN_MS,
  planMoves,
} from '../../backend/services/waiting/moves.js';

/** The simple rules take a reservation for an ordinary booking, made this long before its time. */
const FIXED_LEAD_MS = 15 * MINUTE;

/** Goes down the pairs in the given order, and sends each whose ride and car are still unmatched. */
const greedyRule = (inOrder) => (town) => ({
  assign({ rides, cars, now }) {
    const pairs = cars
      .filter(({ trip }) => !trip)
      .flatMap((car) => rides.map((ride) => ({ ride, car, ...town.drive(car.spot, ride.pickup) })))
      .filter(({ ride }) => !ride.isReservation || ride.pickupAt - now <= FIXED_LEAD_MS);
    const sent = [];
    for (const pair of pairs.sort(inOrder)) {
      if (!sent.some(({ ride, car }) => ride === pair.ride || car === pair.car)) sent.push(pair);
    }
    return sent;
  },
  spread: () => [],
});

/** A car as the server would see it. Until the rider is aboard, the trip's end is a guess. */
const asSeenAt =
  (now) =>
  ({ driverId, spot: { lat, lng }, trip, waitAt }) => ({
    driverId,
    lat,
    lng,
    waitAt,
    freeAt: trip && (trip.startedAt <= now ? trip.endedAt : trip.expectedEndAt) + PAYING_MS,
  });

/** The idle cars, and those about to finish a trip. */
const findCars = (fleet, now, withinMs) =>
  fleet
    .filter(({ trip }) => !trip || trip.startedAt <= now)
    .map(asSeenAt(now))
    .filter(({ freeAt }) => !freeAt || freeAt < now + withinMs);

const plannerRule = (town, demandAt) => ({
  assign({ rides, cars: fleet, now }) {
    const cars = rides.some(({ pickupAt }) => pickupAt)
      ? fleet.map(asSeenAt(now))
      : findCars(fleet, now, DRIVER_SEARCH_MS);
    const drives = rides.map(({ pickup }) =>
      cars.map(({ driverId }) => town.drive(fleet[driverId].spot, pickup)),
    );
    return planRides({ rides, cars, drives, now })
      .filter((match) => isToBeSent(match, now))
      .map(({ ride, car }) => ({ ride, car: fleet[car.driverId] }));
  },

  spread({ cars: fleet, now }) {
    if (now % ADVISE_EVERY_MS !== 0) return [];
    const { zones, secondsFrom } = demandAt(now);
    const cars = findCars(fleet, now, COVERS_WITHIN_MS).map((car) => ({
      ...car,
      secondsTo: secondsFrom(car.waitAt ?? fleet[car.driverId].spot),
    }));
    return [...planMoves({ cars, zones })]
      .filter(({ place }) => place)
      .map(({ car, place }) => ({ car: fleet[car.driverId], place }));
  },
});

export const RULES = {
  'Oldest ride first': greedyRule(
    (a, b) => a.ride.createdAt - b.ride.createdAt || a.metres - b.metres,
  ),
  'Closest pair first': greedyRule((a, b) => a.seconds - b.seconds),
  Planner: plannerRule,
};
