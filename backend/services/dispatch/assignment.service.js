import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { vehicleView } from '../../views/shift.view.js';
import { SYSTEM } from '../rides/moveRide.js';
import { canDoRide } from './eligibility.js';
import { NO_ADVICE } from './waitingPlace.service.js';

const WITHOUT_DRIVER = {
  driverId: null,
  vehicleId: null,
  vehicle: null,
  assignedAt: null,
  etaSeconds: null,
  promisedPickupSeconds: null,
};

/** How a ride gets a driver, and how it loses one before they have accepted. */
export function createAssignmentService({ db, bus, clock, withLockedRide, moveRide }) {
  async function updateDriver(driver, changes, transaction) {
    await driver.update(changes, { transaction });
    await bus.publish('shift', { driverId: driver.userId }, transaction);
  }

  async function canStillDo({ quoteId, lostDriverId }, driverId, drive, transaction) {
    const now = clock.now();
    const car = await db.Driver.findIfFree(driverId, now, transaction);
    if (!car) return false;
    const trip = await db.Quote.readTrip(quoteId, transaction);
    return canDoRide({ car, ride: { ...trip, lostDriverId }, drive, now });
  }

  /** Answers `assigned`, `ride_changed` or `car_taken`. Routing held no lock, so both are checked again. */
  function assign({ ride: planned, car: { driverId }, drive }) {
    return ifUnchanged(planned, async (ride, command, transaction) => {
      const driver = await db.Driver.findByPk(driverId, locked(transaction));
      if (!(await canStillDo(ride, driverId, drive, transaction))) return 'car_taken';

      const changes = {
        driverId,
        vehicleId: driver.vehicleId,
        vehicle: vehicleView(await driver.getVehicle({ transaction })),
        promisedPickupSeconds: drive.seconds,
        etaSeconds: drive.seconds,
        etaRoutedAt: clock.now(),
        awaitedDriverId: null,
      };
      if (driver.lostRide || driver.waitAt) {
        await updateDriver(driver, { lostRide: null, ...NO_ADVICE }, transaction);
      }
      await moveRide(ride, command, { step: 'assign', changes }, transaction);
      return 'assigned';
    });
  }

  /** A ride is reassigned once. Its second loss ends it. */
  async function loseDriver(ride, command, reason, transaction) {
    const driver = await db.Driver.findByPk(ride.driverId, locked(transaction));
    const mustPause = reason === 'unanswered' && driver.onShift;
    const pause = driver.pause ?? (mustPause ? 'unanswered' : null);
    const lostRide = { rideId: ride.id, reason, at: clock.now() };
    await updateDriver(driver, { lostRide, pause }, transaction);

    const step = ride.lostDriverId ? 'give_up' : 'release';
    const changes = { ...WITHOUT_DRIVER, lostDriverId: ride.driverId };
    await moveRide(ride, command, { step, changes, reasonCode: reason }, transaction);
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
    for (const found of await db.Ride.findAbandoned(clock.now())) {
      await ifUnchanged(found, (ride, command, transaction) =>
        loseDriver(ride, command, found.reason, transaction),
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

  return { assign, awaitDriver, decline, giveUp, releaseAbandoned };
}
