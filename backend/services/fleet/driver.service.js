import { localDay } from '@tyari/common/cityTime.js';
import { LONGEST_ABSENCE_DAYS } from '@tyari/common/limits.js';
import { locked, lockRecord } from '../../models/locks.js';
import { checkRange } from '../../utils/dayRange.js';
import { Refusal } from '../../utils/refusal.js';
import { conditionView } from '../../views/shift.view.js';
import { changesBetween } from '../company/opsLog.service.js';
import { NO_ADVICE } from '../waiting/waitingPlace.service.js';
import { portraitOf } from './portrait.js';

const firstNameOf = (fullName) => fullName.split(' ')[0];

export function createDriverService({
  db,
  bus,
  clock,
  opsLog,
  staff,
  shifts,
  timeClock,
  deactivations,
}) {
  async function list(filters) {
    const page = await db.Driver.readRosterPage(filters, clock.now());
    return { ...page, rows: page.rows.map((driver) => conditionView(driver, clock.now())) };
  }

  async function read(id) {
    const driver = await db.Driver.readRosterEntry(id, clock.now());
    if (!driver) throw new Refusal('not_found');
    return conditionView(driver, clock.now());
  }

  async function lockDriver(id, transaction) {
    const user = await lockRecord(db.User, id, transaction);
    // Nothing may be added to a record that is about to be erased.
    if (user.deletionRequestedAt) throw new Refusal('not_found');
    return { user, driver: await lockRecord(db.Driver, id, transaction) };
  }

  async function announce(actor, action, { driver, changes }, transaction) {
    const details = { label: driver.fullName, changes };
    await opsLog.record(actor, `driver.${action}`, { id: driver.userId, details }, transaction);
    await bus.publish('shift', { driverId: driver.userId }, transaction);
  }

  /** The record as the log shows it, with the car by its plate. */
  async function describe({ phone }, driver, transaction) {
    const { fullName, workPhone, vettedOn, trainedOn, hours } = driver;
    const car = (await driver.getVehicle({ transaction }))?.plate ?? null;
    return { fullName, phone, workPhone, car, vettedOn, trainedOn, hours };
  }

  async function checkFields(fields, driver, transaction) {
    const field = ['vettedOn', 'trainedOn'].find((date) => fields[date] > localDay(clock.now()));
    if (field) throw new Refusal('invalid_input', { field, problem: 'in_future' });

    const { vehicleId } = fields;
    if (vehicleId === undefined || vehicleId === driver?.vehicleId) return;
    const vehicle = vehicleId && (await db.Vehicle.findByPk(vehicleId, locked(transaction)));
    if (vehicleId && (!vehicle || vehicle.retiredAt)) throw new Refusal('vehicle_unavailable');
    if (driver?.onShift) await checkMoveWithinShift(driver, vehicle, transaction);
  }

  async function checkMoveWithinShift(driver, vehicle, transaction) {
    const onShift = ({ fullName }) => new Refusal('shift_running', { driverName: fullName });
    if (!vehicle) throw onShift(driver);
    const ride = await openRideOf(driver.userId, transaction);
    if (ride) throw onRide(driver, ride);
    if (vehicle.outOfService)
      throw new Refusal('vehicle_unavailable', { problem: 'out_of_service' });
    const occupant = await db.Driver.findOnShiftIn(vehicle.id, transaction);
    if (occupant) throw onShift(occupant);
  }

  const create = (actor, { phone, convertRider, ...fields }) =>
    staff.claimingNumber(async (transaction) => {
      const firstName = firstNameOf(fields.fullName);
      const user = await staff.enrol(
        { phone, convertRider, firstName, role: 'driver' },
        transaction,
      );
      await checkFields(fields, null, transaction);
      const driver = await db.Driver.create({ userId: user.id, ...fields }, { transaction });
      const { fullName, ...rest } = await describe(user, driver, transaction);
      await announce(actor, 'created', { driver, changes: changesBetween({}, rest) }, transaction);
      return user.id;
    });

  const update = (actor, { id, phone, convertRider, ...fields }) =>
    staff.claimingNumber(async (transaction) => {
      const { user, driver } = await lockDriver(id, transaction);
      const before = await describe(user, driver, transaction);
      if (phone) await staff.changeNumber(user, { phone, convertRider }, transaction);
      await checkFields(fields, driver, transaction);
      await driver.update(fields, { transaction });
      await timeClock.follow(driver, transaction);

      const changes = changesBetween(before, await describe(user, driver, transaction));
      if (!changes) return;
      if (changes.fullName)
        await user.update({ firstName: firstNameOf(driver.fullName) }, { transaction });
      await announce(actor, 'updated', { driver, changes }, transaction);
    });

  /** The one edit that a dispatcher may make, and only during the driver's shift. */
  async function moveToCar(actor, { id, vehicleId }) {
    if (!(await read(id)).onShift) throw new Refusal('not_on_shift', { problem: 'driver' });
    await update(actor, { id, vehicleId });
  }

  const setPaused = (actor, { id, paused }) =>
    db.transaction(async (transaction) => {
      const { user, driver } = await lockDriver(id, transaction);
      if (paused === driver.pausedByOps) return;
      if (user.deactivatedAt) throw new Refusal('account_deactivated');
      await driver.update({ pausedByOps: paused, ...NO_ADVICE }, { transaction });
      await announce(actor, paused ? 'paused' : 'resumed', { driver }, transaction);
    });

  /** With no `file`, the photo is removed. Each photo has a new address, so it can be cached. */
  async function setPhoto(actor, { id, file }) {
    const jpeg = file && (await portraitOf(file));
    await db.transaction(async (transaction) => {
      const { driver } = await lockDriver(id, transaction);
      const held = await db.DriverPhoto.findOne({ where: { driverId: id }, transaction });
      if (jpeg ? held?.jpeg.equals(jpeg) : !driver.photoUrl) return;
      await db.DriverPhoto.destroy({ where: { driverId: id }, transaction });
      const photo = jpeg && (await db.DriverPhoto.create({ driverId: id, jpeg }, { transaction }));
      await driver.update({ photoUrl: photo ? `/photos/${photo.id}` : null }, { transaction });
      await announce(actor, photo ? 'photo_changed' : 'photo_removed', { driver }, transaction);
    });
  }

  async function readPhoto(id) {
    const photo = await db.DriverPhoto.findByPk(id);
    if (!photo) throw new Refusal('not_found');
    return photo.jpeg;
  }

  const setAbsent =
    (isAbsent, action) =>
    (actor, { id, from, to = from }) =>
      db.transaction(async (transaction) => {
        checkRange({ from, to }, isAbsent && LONGEST_ABSENCE_DAYS);
        const { driver } = await lockDriver(id, transaction);
        if (!(await db.Driver.setAbsent({ id, from, to, isAbsent }, transaction))) return;
        const changes = { absence: { to: { from, to } } };
        await announce(actor, action, { driver, changes }, transaction);
      });

  const openRideOf = (driverId, transaction) =>
    db.Ride.findOne({ where: { driverId, isOpen: true }, transaction });

  const onRide = (driver, ride) =>
    new Refusal('driver_on_ride', { driverName: driver.fullName, rideId: ride.id });

  const endShift = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const { driver } = await lockDriver(id, transaction);
      if (!driver.onShift) return;
      const ride = await openRideOf(id, transaction);
      if (ride?.acceptedAt) throw onRide(driver, ride);
      await shifts.endWithin(transaction, id, { by: 'ops' });
      await announce(actor, 'shift_ended', { driver }, transaction);
    });

  const deactivate = (actor, { id, despiteRide }) =>
    db.transaction(async (transaction) => {
      const { user, driver } = await lockDriver(id, transaction);
      if (user.deactivatedAt) return;
      const ride = await openRideOf(id, transaction);
      if (ride && !despiteRide) throw onRide(driver, ride);
      await deactivations.begin({ user, driver, ride }, transaction);
      await announce(actor, 'deactivated', { driver }, transaction);
    });

  const reactivate = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const { user, driver } = await lockDriver(id, transaction);
      if (!user.deactivatedAt) return;
      await deactivations.undo({ user, driver }, transaction);
      await announce(actor, 'reactivated', { driver }, transaction);
    });

  return {
    list,
    choices: db.Driver.readChoices,
    read,
    create: opsLog.once(create),
    update,
    moveToCar,
    setPaused,
    setPhoto,
    readPhoto,
    addAbsence: setAbsent(true, 'absence_added'),
    removeAbsence: setAbsent(false, 'absence_removed'),
    endShift,
    deactivate,
    reactivate,
  };
}
