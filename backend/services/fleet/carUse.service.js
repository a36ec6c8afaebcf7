import { locked } from '../../models/locks.js';
import { BATTERY_STALE_AFTER_MS } from '../../models/queries/carCondition.queries.js';
import { later } from '../../utils/clock.js';

/** What shifts and rides do to a car: its battery level, its odometer and its faults. */
export function createCarUseService({ db, bus, clock }) {
  const lockCar = ({ vehicleId }, transaction) =>
    db.Vehicle.findByPk(vehicleId, locked(transaction));

  /** At each change of a shift: keeps the level if one is given, and sets how long it will count. */
  async function noteBattery(driver, { batteryPercent, pause = driver.pause }, transaction) {
    const now = clock.now();
    const car = await lockCar(driver, transaction);
    if (batteryPercent !== undefined) {
      car.set({
        batteryReading: batteryPercent,
        batteryAt: now,
        batteryOdometerMetres: car.odometerMetres,
      });
    } else if (!(car.batteryStaleAt > now)) return;
    const { charging, parked } = BATTERY_STALE_AFTER_MS;
    car.batteryStaleAt = later(now, pause === 'charging' ? charging : parked);
    await car.save({ transaction });
  }

  const odometerOf = async ({ vehicleId }, transaction) =>
    (await db.Vehicle.findByPk(vehicleId, { transaction })).odometerMetres;

  /** Fixes miss what is driven without a signal, so a trip counts for at least its route. */
  async function countTrip(ride, transaction) {
    const driver = await db.Driver.findByPk(ride.driverId, locked(transaction));
    const car = await lockCar(ride, transaction);
    const { tripMetres } = await db.Ride.readTrip(ride.id, transaction);
    const odometerMetres = ride.acceptedOdometerMetres + tripMetres;
    if (odometerMetres > car.odometerMetres) {
      await car.update({ odometerMetres }, { transaction });
      // Or the next fix would count the same stretch again.
      await driver.update({ trustedLat: null, trustedLng: null }, { transaction });
    }
    await bus.publish('shift', { driverId: ride.driverId }, transaction);
  }

  /** The car gets no rides until ops put it back in service. */
  async function reportProblem({ id: rideId, driverId, vehicleId }, transaction) {
    await db.Vehicle.update(
      { outOfService: true, problem: { rideId, driverId, at: clock.now() } },
      { where: { id: vehicleId }, transaction },
    );
    await bus.publish('shift', { driverId }, transaction);
  }

  return { noteBattery, odometerOf, countTrip, reportProblem };
}
