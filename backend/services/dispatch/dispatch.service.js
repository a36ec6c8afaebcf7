import pLimit from 'p-limit';
import { describeError } from '../../utils/logger.js';
import { isDue } from './agreedTime.js';
import { isToBeSent } from './planner.js';
import { createRoadPlanner } from './roadPlanner.js';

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
  roads,
  assignments,
  reservationStarts,
}) {
  const plan = createRoadPlanner(roads);
  const limit = pLimit(RIDES_MOVED_AT_ONCE);

  /** A step that fails holds up no other, and lets no ride search for ever. */
  const orElse = (fallback) => (error) => {
    logger.error('dispatch failed', describeError(error));
    return fallback;
  };
  const moveEach = (items, move) =>
    Promise.all(items.map((item) => limit(move, item).catch(orElse('failed'))));

  const serveWaitingRides = background.coalesced('dispatch', async () => {
    if (!(await planningLease.isOurs())) return;
    // Before the deadlines are read, so that an outage cannot end in between.
    const dueBy = outages.deadlineTime();
    const now = clock.now();
    const [rides, reservations] = await Promise.all([
      db.planning.readWaitingRides(MOST_RIDES_IN_A_PLAN),
      reservationStarts.findPlannable(now),
    ]);
    const wanted = [...rides, ...reservations];
    if (wanted.length === 0) return;

    const cars = await db.planning.readCarsFor(wanted, now);
    const matches = await plan({ rides: wanted, cars, now }).catch(orElse([]));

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
    await moveEach(unserved, (ride) => {
      if (ride.deadlineAt <= dueBy) return assignments.giveUp(ride);
      const awaited = matches.find((match) => match.ride === ride && match.car.freeAt);
      return assignments.awaitDriver(ride, awaited?.car.driverId ?? null);
    });
  });

  for (const topic of ['ride', 'shift', 'resync']) bus.on(topic, serveWaitingRides);

  return { serveWaitingRides };
}
