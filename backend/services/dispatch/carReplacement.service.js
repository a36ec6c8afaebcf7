import { SECOND } from '@tyari/common/limits.js';
import { CAR_PROBLEM_REASON, REPLACED_REASON } from '@tyari/common/rideStates.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { maySeeRide } from '../../views/ride.view.js';
import { checkStep } from '../rides/moveRide.js';

// "Let dispatch choose" again within this time is a double click, or a retry.
const REPEAT_WITHIN_MS = 10 * SECOND;

// The next driver starts from "On my way".
const NO_STEPS_TAKEN = { acceptedAt: null, arrivedAt: null, startedAt: null };

/** Keeps the rider's first pickup for the figures, and moves the next one to where they are. */
const rescueOf = (ride, { pickup, geometry, tripMetres, tripSeconds }) => ({
  firstPromisedAt:
    ride.firstPromisedAt ?? later(ride.assignedAt, ride.promisedPickupSeconds * SECOND),
  firstArrivedAt: ride.firstArrivedAt ?? ride.arrivedAt,
  firstStartedAt: ride.firstStartedAt ?? ride.startedAt,
  ...(geometry && {
    rescuePickup: pickup,
    rescueGeometry: geometry,
    rescueMetres: tripMetres,
    rescueSeconds: tripSeconds,
    pickupNote: null,
  }),
});

/** Sends another car to a ride, at the wish of ops or because its car has broken down. */
export function createCarReplacementService({
  db,
  clock,
  assignments,
  carChoices,
  carUse,
  withLockedRide,
}) {
  async function readReplaceable({ rideId, actor }) {
    const ride = await db.Ride.findByPk(rideId);
    if (!ride || !maySeeRide(actor, ride)) throw new Refusal('not_found');
    checkStep(ride, ride.driverId ? 'replace_car' : 'assign', actor.role);
    return ride;
  }

  async function takeCarOff(ride, command, { trip, reason, pause }, transaction) {
    const { id: rideId, driverId, vehicleId, vehicle } = ride;
    await db.ReplacedCar.create(
      { rideId, driverId, vehicleId, vehicle, replacedAt: clock.now() },
      { transaction },
    );
    // The new search may be declined once, like the first.
    const changes = {
      ...(ride.startedAt && rescueOf(ride, trip)),
      ...NO_STEPS_TAKEN,
      lostDriverId: null,
    };
    const loss = { step: 'replace_car', reason, pause, changes };
    await assignments.takeFromDriver(ride, command, loss, transaction);
  }

  async function wasJustReplaced({ id: rideId, acceptedAt }, transaction) {
    const replacedAt = { [Op.gt]: earlier(clock.now(), REPEAT_WITHIN_MS) };
    return (
      !acceptedAt &&
      (await db.ReplacedCar.count({ where: { rideId, replacedAt }, transaction })) > 0
    );
  }

  /**
   * Runs `work(ride, { trip, match }, transaction)`. Routing holds no lock, so it is done again if
   * the ride changed meanwhile. `match` is that of the driver's car, if it can do the trip.
   */
  async function withRoutedRide(command, driverId, work) {
    const seen = await readReplaceable(command);
    const trip = await carChoices.tripLeft(seen);
    const [match] = driverId ? await carChoices.findCars(trip, driverId) : [];
    const hasChanged = await withLockedRide(command, async (ride, transaction) => {
      if (ride.version !== seen.version) return true;
      await work(ride, { trip, match }, transaction);
      return false;
    });
    if (hasChanged) await withRoutedRide(command, driverId, work);
  }

  /** With no `driverId`, dispatch chooses. `fromDriverId` is the ride's driver as the caller saw it. */
  const sendCar = (command, { driverId = null, fromDriverId }) =>
    withRoutedRide(command, driverId, async (ride, { trip, match }, transaction) => {
      if (driverId === ride.driverId) return;
      if (fromDriverId === undefined) {
        if (!driverId && (await wasJustReplaced(ride, transaction))) return;
      } else if (ride.driverId && ride.driverId !== fromDriverId) {
        throw new Refusal('driver_changed');
      }
      if (driverId && !match) throw new Refusal('car_not_free');

      // In one order, or two rides that ask for each other's drivers would deadlock.
      const where = { userId: [ride.driverId, driverId].filter(Boolean) };
      await db.Driver.findAll({ where, order: ['userId'], ...locked(transaction) });
      if (ride.driverId) {
        // A car with a rider still in it must not be sent to the next one. A break would go unpaid.
        const pause = ride.startedAt && 'unanswered';
        await takeCarOff(ride, command, { trip, reason: REPLACED_REASON, pause }, transaction);
      }
      if (match && !(await assignments.giveToDriver(ride, command, match, transaction))) {
        throw new Refusal('car_not_free');
      }
    });

  /** Gives the event that took the ride from its driver, whether this call or an earlier one did. */
  async function reportProblem(command) {
    const { rideId, actor } = command;
    const findReport = () =>
      db.RideEvent.findOne({
        where: { rideId, driverId: actor.id, reasonCode: CAR_PROBLEM_REASON },
      });
    try {
      await withRoutedRide(command, null, async (ride, { trip }, transaction) => {
        const broken = { ...ride.get() };
        await takeCarOff(ride, command, { trip, reason: CAR_PROBLEM_REASON }, transaction);
        await carUse.reportProblem(broken, transaction);
      });
    } catch (error) {
      if (error.code !== 'not_found' || !(await findReport())) throw error;
    }
    return findReport();
  }

  const listCars = async (command) => carChoices.list(await readReplaceable(command));

  return { listCars, sendCar, reportProblem };
}
