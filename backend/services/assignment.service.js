import { locked } from '../models/columns.js';
import { Refusal } from '../utils/refusal.js';
import { vehicleView } from '../views/shift.view.js';
import { SYSTEM } from './moveRide.js';

const WITHOUT_DRIVER = {
  driverId: null,
  vehicleId: null,
  vehicle: null,
  assignedAt: null,
  etaSeconds: null,
  promisedPickupSeconds: null,
};

/** How a ride gets a driver, and how it loses one before they have accepted. */
export function createAssignmentService({ db, bus, clock, roads, moveRide }) {
  /** Answers `assigned`, `ride_changed` or `car_taken`. Routing held no lock, so both are checked again. */
  async function assign({ id: rideId, version }, { car: { driverId }, seconds }) {
    let outcome = 'ride_changed';
    await moveRide({ rideId, actor: SYSTEM }, async (ride, transaction) => {
      if (ride.version !== version) return null;
      const driver = await db.Driver.findByPk(driverId, locked(transaction));
      const isFree = await db.Driver.isFree(driverId, roads.heardSince(), transaction);
      outcome = isFree ? 'assigned' : 'car_taken';
      if (!isFree) return null;

      const write = async ({ now }) => {
        ride.set({
          driverId,
          vehicleId: driver.vehicleId,
          vehicle: vehicleView(await driver.getVehicle({ transaction })),
          promisedPickupSeconds: seconds,
          etaSeconds: seconds,
          etaRoutedAt: now,
        });
        if (driver.lostRide) await tellDriver(driver, { lostRide: null }, transaction);
      };
      return { step: 'assign', write };
    });
    return outcome;
  }

  async function tellDriver(driver, changes, transaction) {
    await driver.update(changes, { transaction });
    await bus.publish('shift', { driverId: driver.userId }, transaction);
  }

  /** A ride is reassigned once. Its second loss ends it. */
  function loseDriver(ride, reason, transaction) {
    const write = async ({ now }) => {
      const driver = await db.Driver.findByPk(ride.driverId, locked(transaction));
      const mustPause = reason === 'unanswered' && driver.onShift;
      await tellDriver(
        driver,
        {
          lostRide: { rideId: ride.id, reason, at: now },
          pause: driver.pause ?? (mustPause ? 'unanswered' : null),
        },
        transaction,
      );
      ride.set({ lostDriverId: ride.driverId, ...WITHOUT_DRIVER });
    };
    return { step: ride.lostDriverId ? 'give_up' : 'release', note: reason, write };
  }

  async function decline(command) {
    try {
      await moveRide(command, (ride, transaction) => loseDriver(ride, 'declined', transaction));
    } catch (error) {
      // A second tap finds the ride already gone, which is what the driver asked for.
      const isGone = error instanceof Refusal && error.code === 'not_found';
      const where = { rideId: command.rideId, driverId: command.actor.id };
      if (!isGone || (await db.RideEvent.count({ where })) === 0) throw error;
    }
  }

  const moveIfUnchanged = ({ id: rideId, version }, choose) =>
    moveRide({ rideId, actor: SYSTEM }, (ride, transaction) =>
      ride.version === version ? choose(ride, transaction) : null,
    );

  /** Takes rides from drivers who left their shift, went silent or did not answer. */
  async function releaseAbandoned() {
    for (const found of await db.Ride.findAbandoned(clock.now(), roads.heardSince())) {
      await moveIfUnchanged(found, (ride, transaction) =>
        loseDriver(ride, found.reason, transaction),
      );
    }
  }

  async function giveUpOnUnserved() {
    for (const found of await db.Ride.findUnserved(clock.now())) {
      await moveIfUnchanged(found, () => ({ step: 'give_up' }));
    }
  }

  return { assign, decline, releaseAbandoned, giveUpOnUnserved };
}
