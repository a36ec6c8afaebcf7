import { DRIVER_ANSWER_MS, RESCUE_SEARCH_MS } from '@tyari/common/limits.js';
import { REPLACED_REASON } from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { vehicleView } from '../../views/shift.view.js';
import { SYSTEM } from '../rides/moveRide.js';
import { NO_ADVICE } from '../waiting/waitingPlace.service.js';
import { searchEndOf } from './agreedTime.js';
import { canDoRide } from './eligibility.js';

const WITHOUT_DRIVER = {
  driverId: null,
  vehicleId: null,
  vehicle: null,
  assignedAt: null,
  etaSeconds: null,
  promisedPickupSeconds: null,
};

/** The next offer can follow within a second, and the driver must see that it is another ride. */
const isStillToBeRead = (lostRide, now) =>
  lostRide?.reason === REPLACED_REASON && now - new Date(lostRide.at) < DRIVER_ANSWER_MS;

/** How a ride gets a driver, and how it loses one. */
export function createAssignmentService({
  db,
  bus,
  clock,
  background,
  outages,
  withLockedRide,
  moveRide,
}) {
  async function updateDriver(driver, changes, transaction) {
    await driver.update(changes, { transaction });
    await bus.publish('shift', { driverId: driver.userId }, transaction);
  }

  /** The driver's car, if it is still free and can do the ride. */
  async function readAbleCar(ride, driverId, drive, transaction) {
    const now = clock.now();
    const car = await db.Driver.readIfFree(driverId, now, transaction);
    const trip = await db.Ride.readTrip(ride.id, transaction);
    return car && canDoRide({ car, ride: trip, drive, now }) ? car : null;
  }

  /** Tells whether it did. Routing held no lock, so the car is checked again. */
  async function giveToDriver(ride, command, { car: { driverId }, drive }, transaction) {
    const driver = await db.Driver.findByPk(driverId, locked(transaction));
    const car = await readAbleCar(ride, driverId, drive, transaction);
    if (!car) return false;

    const changes = {
      driverId,
      vehicleId: driver.vehicleId,
      vehicle: vehicleView(car),
      promisedPickupSeconds: drive.seconds,
      etaSeconds: drive.seconds,
      etaRoutedAt: clock.now(),
      awaitedDriverId: null,
      ...(ride.lostDriverId === driverId && { lostDriverId: null }),
    };
    await moveRide(ride, command, { step: 'assign', changes }, transaction);
    if (driver.lostRide || driver.waitAt) {
      const lostRide = isStillToBeRead(driver.lostRide, clock.now()) ? driver.lostRide : null;
      await updateDriver(driver, { lostRide, ...NO_ADVICE }, transaction);
    }
    return true;
  }

  /** Answers `assigned`, `ride_changed` or `car_taken`. */
  const assign = (match) =>
    ifUnchanged(match.ride, async (ride, command, transaction) =>
      (await giveToDriver(ride, command, match, transaction)) ? 'assigned' : 'car_taken',
    );

  /** Tells the driver the `reason`, and gives them the `pause` unless they have one. */
  async function takeFromDriver(ride, command, { step, reason, pause, changes }, transaction) {
    const driver = await db.Driver.findByPk(ride.driverId, locked(transaction));
    const lostRide = { rideId: ride.id, version: ride.version, reason, at: clock.now() };
    const paused = pause && driver.onShift && !driver.pause && { pause };
    await updateDriver(driver, { lostRide, ...paused }, transaction);

    const isStranded = ride.startedAt || ride.firstStartedAt;
    const search = step !== 'give_up' && {
      deadlineAt: isStranded
        ? later(clock.now(), RESCUE_SEARCH_MS)
        : searchEndOf(ride, clock.now()),
    };
    const move = {
      step,
      changes: { ...WITHOUT_DRIVER, ...search, ...changes },
      reasonCode: reason,
    };
    await moveRide(ride, command, move, transaction);
  }

  /** A ride is reassigned once. Its second loss ends it, unless its rider is stranded on the way. */
  function loseDriver(ride, command, reason, transaction) {
    const loss = {
      step: ride.lostDriverId && !ride.firstStartedAt ? 'give_up' : 'release',
      reason,
      pause: reason === 'unanswered' && 'unanswered',
      changes: { lostDriverId: ride.driverId },
    };
    return takeFromDriver(ride, command, loss, transaction);
  }

  async function decline(command) {
    try {
      await withLockedRide(command, (ride, transaction) =>
        loseDriver(ride, command, 'declined', transaction),
      );
    } catch (error) {
      // A second tap finds the ride already gone, which is what the driver asked for.
      const isGone = error instanceof Refusal && error.code === 'not_found';
      const where = { rideId: command.rideId, driverId: command.actor.id };
      if (!isGone || (await db.RideEvent.count({ where })) === 0) throw error;
    }
  }

  /** Runs `work(ride, command, transaction)` unless the ride has changed since it was read. */
  function ifUnchanged({ id: rideId, version }, work) {
    const command = { rideId, actor: SYSTEM };
    return withLockedRide(command, (ride, transaction) =>
      ride.version === version ? work(ride, command, transaction) : 'ride_changed',
    );
  }

  /** Takes rides from drivers who left their shift, went silent or did not answer. */
  async function releaseAbandoned() {
    for (const found of await db.Ride.readAbandoned(outages.deadlineTime())) {
      // One ride that cannot be moved must not hold up the rest.
      await background.run('releasing a ride', () =>
        ifUnchanged(found, (ride, command, transaction) =>
          loseDriver(ride, command, found.reason, transaction),
        ),
      );
    }
  }

  const moveIfUnchanged = (found, move) =>
    ifUnchanged(found, (ride, command, transaction) => moveRide(ride, command, move, transaction));

  /** Notes whose finishing car a ride waits for, or with null that it waits for none. */
  async function awaitDriver(ride, awaitedDriverId) {
    if (ride.awaitedDriverId === awaitedDriverId) return;
    const step = awaitedDriverId ? 'await_car' : 'stop_awaiting';
    await moveIfUnchanged(ride, { step, changes: { awaitedDriverId } });
  }

  const giveUp = (ride) => moveIfUnchanged(ride, { step: 'give_up' });

  return { assign, awaitDriver, decline, giveUp, releaseAbandoned, giveToDriver, takeFromDriver };
}
