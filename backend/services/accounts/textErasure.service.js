import { Op } from 'sequelize';
import { blankerFor } from './blanking.js';

// Far more than ops do between two sweeps. A count, unlike an age, outlasts any outage.
const LOG_ENTRIES_SWEPT = 10_000;
const IS_GIVEN = { [Op.not]: null };

const idsOf = (rows) => rows.map(({ id }) => id);

const clearerIn = (transaction) => (model, column, where) =>
  model.update({ [column]: null }, { where: { [column]: IS_GIVEN, ...where }, transaction });

/** The part of erasure that deals with typed text, where a person may be named in any way. */
export function createTextErasureService({ db }) {
  /** Every name and number that the person has had here. Only the ops log has a driver's earlier names. */
  async function identityOf(user, transaction) {
    const userId = user.id;
    const driver = await db.Driver.findByPk(userId, { transaction });
    const earlier = await db.EarlierNumber.findAll({ where: { userId }, transaction });
    const entries = await db.OpsLog.findAll({ where: { subjectId: userId }, transaction });
    const logged = (field) =>
      entries.flatMap(({ details }) => Object.values(details?.changes?.[field] ?? {}));

    return {
      names: [user.firstName, driver?.fullName, ...logged('fullName')].filter(Boolean),
      phones: [
        ...[user, ...earlier].map(({ phone }) => phone),
        driver?.workPhone,
        ...logged('phone'),
        ...logged('workPhone'),
      ].filter(Boolean),
    };
  }

  /** Staff also have a part in rides that they lost, or acted on from the desk. */
  async function ridesOf({ id, role }, transaction) {
    const anyOf = (where) => ({ where: { [Op.or]: where }, raw: true, transaction });
    const events =
      role === 'rider'
        ? []
        : await db.RideEvent.findAll({
            attributes: ['rideId'],
            group: 'rideId',
            ...anyOf({ driverId: id, actorId: id }),
          });
    return db.Ride.findAll({
      attributes: ['id', 'riderId'],
      ...anyOf({ riderId: id, driverId: id, id: events.map(({ rideId }) => rideId) }),
    });
  }

  /**
   * All text on a rider's own rides goes. What others wrote about a member of staff may be a
   * complaint, or stand in the books, so it stays, with the names and numbers blanked.
   */
  async function eraseWithin(transaction, user) {
    const userId = user.id;
    const clear = clearerIn(transaction);

    const rides = await ridesOf(user, transaction);
    const taken = idsOf(rides.filter(({ riderId }) => riderId === userId));
    const takenOrDriven = user.role === 'ops' ? taken : idsOf(rides);
    const ownAlarms = idsOf(
      await db.Alarm.findAll({ where: { [Op.or]: { userId, rideId: taken } }, transaction }),
    );

    await clearAllTexts({ rideId: taken, alarmId: ownAlarms }, transaction);
    await db.RiderNote.destroy({ where: { riderId: userId }, transaction });
    await clear(db.Alarm, 'position', {
      [Op.or]: { userId, driverId: userId, rideId: takenOrDriven },
    });

    await clear(db.Ride, 'cancelNote', { driverId: userId, cancelledBy: 'driver' });
    await clear(db.RideEvent, 'note', { rideId: takenOrDriven, actorId: userId });
    if (user.role !== 'rider') await blankMentions(user, rides, transaction);

    await clear(db.OpsLog, 'details', { subjectId: [userId, ...takenOrDriven] });
  }

  async function clearAllTexts({ rideId, alarmId }, transaction) {
    const clear = clearerIn(transaction);
    for (const [model, column, where] of textsOfRides(rideId)) await clear(model, column, where);
    await db.RideNote.destroy({ where: { rideId }, transaction });
    await clear(db.Alarm, 'note', { id: alarmId });
    await clear(db.OpsLog, 'details', { subjectId: alarmId });
  }

  /** Ops can still refund a ride or close an alarm after its person was erased, and may name them. */
  async function eraseLateTexts() {
    const ids = await db.OpsLog.readSubjectsOfErased(LOG_ENTRIES_SWEPT);
    await clearAllTexts({ rideId: ids, alarmId: ids });
  }

  /** Each is `[model, column, where]`. */
  const textsOfRides = (rideId) => [
    [db.Ride, 'pickupNote', { id: rideId }],
    [db.Ride, 'cancelNote', { id: rideId }],
    [db.RideEvent, 'note', { rideId }],
    [db.Rating, 'feedback', { rideId }],
    [db.LedgerEntry, 'reason', { rideId }],
  ];

  async function blankMentions(user, rides, transaction) {
    const blanked = blankerFor(await identityOf(user, transaction));
    const findAll = (model, where) => model.findAll({ where, transaction });
    const rideId = idsOf(rides);
    const riderId = rides.map((ride) => ride.riderId);
    const closings = await findAll(db.OpsLog, { actorId: user.id, action: 'alarm.closed' });
    const closed = closings.map(({ subjectId }) => subjectId);
    const alarms = idsOf(await findAll(db.Alarm, { [Op.or]: { rideId, id: closed } }));
    const texts = [
      ...textsOfRides(rideId),
      [db.Alarm, 'note', { id: alarms }],
      [db.RideNote, 'text', { [Op.or]: { rideId, authorId: user.id } }],
      [db.RiderNote, 'text', { [Op.or]: { riderId, authorId: user.id } }],
    ];

    for (const [model, column, where] of texts) {
      for (const row of await findAll(model, { [column]: IS_GIVEN, ...where })) {
        await row.update({ [column]: blanked(row[column]) }, { transaction });
      }
    }
    for (const entry of await findAll(db.OpsLog, { subjectId: alarms, details: IS_GIVEN })) {
      const note = { to: blanked(entry.details.changes.note.to) };
      await entry.update({ details: { changes: { note } } }, { transaction });
    }
  }

  return { eraseWithin, eraseLateTexts };
}
