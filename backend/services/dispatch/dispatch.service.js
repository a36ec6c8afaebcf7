import { isDriven } from '@tyari/common/rideStates.js';
import pLimit from 'p-limit';
import { describeError } from '../../utils/logger.js';
import { isDue } from './agreedTime.js';
import { isToBeSent } from './planner.js';

// These two leave the event loop and the database's connections free for requests.
const MOST_RIDES_IN_A_PLAN = 200;
const RIDES_MOVED_AT_ONCE = 4;

/** Plans the waiting rides together, and carries the plan out. */
export function createDispatchService({
  db,
  bus,
  clock,
  logger,
  background,
  planningLease,
  outages,
  roadPlanner,
  assignments,
  reservationStarts,
}) {
  const limit = pLimit(RIDES_MOVED_AT_ONCE);
  let expectsRides = true;
  let servingNewest = Promise.resolve();

  /** A step that fails holds up no other, and lets no ride search for ever. */
  const orElse = (fallback) => (error) => {
    logger.error('dispatch failed', describeError(error));
    return fallback;
  };
  const moveEach = (items, move) =>
    Promise.all(items.map((item) => limit(move, item).catch(orElse('failed'))));

  /** If rides are expected, the cars are read alongside them. */
  async function readWork(now) {
    const readingCars = expectsRides && db.planning.readCars(now);
    // Until it is known to be false, so that no event in between is missed.
    expectsRides = true;
    const [rides, reservations] = await Promise.all([
      db.planning.readWaitingRides(MOST_RIDES_IN_A_PLAN),
      reservationStarts.findPlannable(now),
      readingCars,
    ]);
    const wanted = [...rides, ...reservations];
    expectsRides = wanted.length > 0;
    if (!expectsRides) return null;

    const cars = wanted.some(({ pickupAt }) => pickupAt)
      ? await db.planning.readAllCars(now)
      : await (readingCars || db.planning.readCars(now));
    return { rides, reservations, cars };
  }

  const serveWaitingRides = background.coalesced('dispatch', async () => {
    if (!(await planningLease.isOurs())) return;
    // Before the deadlines are read, so that an outage cannot end in between.
    const dueBy = outages.deadlineTime();
    const now = clock.now();
    const work = await readWork(now);
    if (!work) return;

    const { rides, reservations, cars } = work;
    const matches = await roadPlanner
      .plan({ rides: [...rides, ...reservations], cars, now })
      .catch(orElse([]));

    // Each becomes a ride, which the next plan gives its car.
    const matchOf = (reservation) => matches.find(({ ride }) => ride === reservation);
    const due = reservations.filter(
      (each) => !each.isRiderOnRide && isDue(each, matchOf(each), now),
    );
    await moveEach(due, reservationStarts.start);

    const toSend = matches.filter((match) => !match.ride.isReservation && isToBeSent(match, now));
    const outcomes = await moveEach(toSend, assignments.assign);
    if (outcomes.includes('ride_changed') || outcomes.includes('car_taken')) {
      // The plan is out of date, and a new one may have a car for a ride that is due to end.
      serveWaitingRides();
      return;
    }

    const sent = toSend.filter((_, index) => outcomes[index] === 'assigned');
    const unserved = rides.filter((ride) => sent.every((match) => match.ride !== ride));
    expectsRides = unserved.length + reservations.length > 0;
    await moveEach(unserved, (ride) => {
      if (ride.deadlineAt <= dueBy) return assignments.giveUp(ride);
      const awaited = matches.find((match) => match.ride === ride && match.car.freeAt);
      return assignments.awaitDriver(ride, awaited?.car.driverId ?? null);
    });
  });

  bus.on('ride', ({ status }) => {
    if (status === 'requested') {
      expectsRides = true;
      servingNewest = serveWaitingRides();
    } else if (expectsRides || !isDriven(status)) {
      // A driver's step matters only to rides that were waiting already.
      serveWaitingRides();
    }
  });
  for (const topic of ['shift', 'resync']) bus.on(topic, serveWaitingRides);

  return { serveWaitingRides, whenNewestRideIsPlanned: () => servingNewest };
}
