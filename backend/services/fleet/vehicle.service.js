import { UniqueConstraintError } from 'sequelize';
import { locked, lockRecord } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { changesBetween } from '../company/opsLog.service.js';

export function createVehicleService({ db, bus, clock, opsLog, assignments }) {
  const claimingPlate = (work) =>
    db.transaction(work).catch((error) => {
      throw error instanceof UniqueConstraintError ? new Refusal('plate_taken') : error;
    });

  const log = (actor, action, { vehicle: { id, plate }, changes }, transaction) =>
    opsLog.record(
      actor,
      `vehicle.${action}`,
      { id, details: { label: plate, changes } },
      transaction,
    );

  const create = (actor, { plate, ...rest }) =>
    claimingPlate(async (transaction) => {
      const vehicle = await db.Vehicle.create({ plate, ...rest }, { transaction });
      await log(actor, 'created', { vehicle, changes: changesBetween({}, rest) }, transaction);
      return vehicle.id;
    });

  const update = (actor, { id, ...fields }) =>
    claimingPlate(async (transaction) => {
      const vehicle = await lockRecord(db.Vehicle, id, transaction);
      // Saying whether the car is in service, either way, answers a driver's report.
      if (vehicle.problem && fields.outOfService !== undefined) {
        await vehicle.update({ problem: null }, { transaction });
        await log(actor, 'problem_answered', { vehicle }, transaction);
      }
      const changes = changesBetween(vehicle, fields);
      if (!changes) return;
      await vehicle.update(fields, { transaction });
      if (fields.outOfService) transaction.afterCommit(assignments.releaseAbandoned);
      await log(actor, 'updated', { vehicle, changes }, transaction);
      await tellDrivers(
        await db.Driver.findAll({ where: { vehicleId: id }, transaction }),
        transaction,
      );
    });

  async function tellDrivers(drivers, transaction) {
    for (const { userId } of drivers) await bus.publish('shift', { driverId: userId }, transaction);
  }

  const retire = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const where = { vehicleId: id };
      // Drivers before the car, which is the order in which starting a shift locks them.
      await db.Driver.findAll({ where, order: ['userId'], ...locked(transaction) });
      const vehicle = await lockRecord(db.Vehicle, id, transaction);
      if (vehicle.retiredAt) return;
      const occupant = await db.Driver.findOnShiftIn(id, transaction);
      if (occupant) throw new Refusal('shift_running', { driverName: occupant.fullName });

      await vehicle.update({ retiredAt: clock.now() }, { transaction });
      const [, drivers] = await db.Driver.update(
        { vehicleId: null },
        { where, returning: true, transaction },
      );
      await log(actor, 'retired', { vehicle }, transaction);
      await tellDrivers(drivers, transaction);
    });

  const restore = (actor, { id }) =>
    claimingPlate(async (transaction) => {
      const vehicle = await lockRecord(db.Vehicle, id, transaction);
      if (!vehicle.retiredAt) return;
      await vehicle.update({ retiredAt: null }, { transaction });
      await log(actor, 'restored', { vehicle }, transaction);
    });

  return {
    list: (filters) => db.Vehicle.readPage(filters, clock.now()),
    choices: db.Vehicle.readChoices,
    read: (id) => db.Vehicle.read(id, clock.now()),
    create: opsLog.once(create),
    update,
    retire,
    restore,
  };
}
