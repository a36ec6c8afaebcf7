import { lockRecord } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

/** Riders and drivers who are not to be paired again. */
export function createSeparationService({ db, bus, clock, opsLog }) {
  /** A pair that is already kept apart keeps its first reason. */
  const keepApart = ({ riderId, driverId }, reason, transaction) =>
    db.SeparatedPair.bulkCreate([{ riderId, driverId, reason, createdAt: clock.now() }], {
      ignoreDuplicates: true,
      transaction,
    });

  /** `driverId` names an earlier driver of the ride. */
  const set = (actor, { id, keptApart, ...named }) =>
    db.transaction(async (transaction) => {
      const ride = await lockRecord(db.Ride, id, transaction);
      const driverId = named.driverId ?? ride.driverId;
      const pair = { riderId: ride.riderId, driverId };
      const count = (model, where) => model.count({ where, transaction });

      const hadRide = await count(db.RideEvent, { rideId: id, step: 'assign', driverId });
      const bothExist = (await count(db.User, { id: Object.values(pair), erasedAt: null })) === 2;
      if (!hadRide || !bothExist) throw new Refusal('not_found');
      if (keptApart === (await count(db.SeparatedPair, pair)) > 0) return;

      if (keptApart) await keepApart(pair, 'ops', transaction);
      else await db.SeparatedPair.destroy({ where: pair, transaction });
      const action = keptApart ? 'ride.kept_apart' : 'ride.pairing_allowed';
      await opsLog.record(actor, action, { id }, transaction);
      await bus.publish('shift', { driverId }, transaction);
    });

  return { keepApart, set };
}
