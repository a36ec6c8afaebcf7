import { may } from '@tyari/common/access.js';
import { UniqueConstraintError } from 'sequelize';
import { locked } from '../../models/locks.js';
import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { changesBetween } from '../company/opsLog.service.js';

const isActiveManager = (user) => may(user, 'manage') && !user.deactivatedAt;

/** The accounts of drivers and ops, which exist only because someone here made them. */
export function createStaffService({ db, clock, sessions, opsLog, dormancy }) {
  /** A transaction that gives someone a number. If another takes it first, a second run says who. */
  const claimingNumber = (work) =>
    db.transaction(work).catch((error) => {
      if (error instanceof UniqueConstraintError) return db.transaction(work);
      throw error;
    });

  /** Refuses a number that is in use. With `convertRider`, gives its rider, signed out, instead. */
  async function takeFromRider(phone, convertRider, transaction) {
    const holder = await dormancy.lockHolder(phone, transaction);
    if (!holder) return null;
    if (holder.role !== 'rider') {
      const driver = await db.Driver.findByPk(holder.id, { transaction });
      const name = driver?.fullName ?? holder.firstName;
      if (holder.deactivatedAt) throw new Refusal('phone_deactivated', { name });
      throw new Refusal('phone_taken', { name, problem: holder.role });
    }
    if (!convertRider) throw new Refusal('phone_is_rider');
    if (await db.Ride.count({ where: { riderId: holder.id, isOpen: true }, transaction })) {
      throw new Refusal('rider_on_ride');
    }
    await sessions.revokeAll(holder.id, transaction);
    return holder;
  }

  async function enrol({ phone: typed, firstName, role, access, convertRider }, transaction) {
    const phone = parseMobile(typed).number;
    const rider = await takeFromRider(phone, convertRider, transaction);
    return rider
      ? rider.update({ role, access, firstName }, { transaction })
      : db.User.create({ phone, role, access, firstName, createdAt: clock.now() }, { transaction });
  }

  /** A driver who tries a new SIM before telling ops becomes a rider. That account then gives way. */
  async function changeNumber(user, { phone: typed, convertRider }, transaction) {
    const phone = parseMobile(typed).number;
    if (phone === user.phone) return;
    const rider = await takeFromRider(phone, convertRider, transaction);
    await rider?.update({ deletionRequestedAt: clock.now() }, { transaction });
    await user.update({ phone }, { transaction });
    // Signing a driver out now would drop their car from the map, and their payment with it.
    if (await db.Driver.hasUnfinishedRide(user.id, transaction)) return;
    await sessions.revokeAll(user.id, transaction);
  }

  function log(actor, action, { user, changes }, transaction) {
    const details = { label: user.firstName, changes };
    return opsLog.record(actor, `account.${action}`, { id: user.id, details }, transaction);
  }

  const createOps = opsLog.once((actor, person) =>
    claimingNumber(async (transaction) => {
      const user = await enrol({ ...person, role: 'ops' }, transaction);
      const changes = changesBetween({}, { phone: user.phone, access: user.access });
      await log(actor, 'created', { user, changes }, transaction);
      return user.id;
    }),
  );

  const addOps = async (actor, person) => db.User.findByPk(await createOps(actor, person));

  /** Runs `change(user, transaction)` on an ops account, unless that would leave no manager. */
  const changeOps = (actor, id, change) =>
    db.transaction(async (transaction) => {
      // All are locked, so that two managers who step down or remove each other go in turn.
      const everyone = await db.User.findAll({
        where: { role: 'ops', erasedAt: null },
        order: ['id'],
        ...locked(transaction),
      });
      const [self, user] = [actor.id, id].map((wanted) =>
        everyone.find((each) => each.id === wanted),
      );
      if (!self || self.deactivatedAt) throw new Refusal('signed_out');
      if (!may(self, 'manage')) throw new Refusal('forbidden');
      if (!user) throw new Refusal('not_found');
      await change(user, transaction);
      if (!everyone.some(isActiveManager)) throw new Refusal('last_manager');
    });

  const setOpsActive = (actor, id, active) =>
    changeOps(actor, id, async (user, transaction) => {
      if (id === actor.id && !active) throw new Refusal('own_account');
      if (active === !user.deactivatedAt) return;
      await user.update({ deactivatedAt: active ? null : clock.now() }, { transaction });
      await sessions.revokeAll(id, transaction);
      await log(actor, active ? 'reactivated' : 'deactivated', { user }, transaction);
    });

  const setAccess = (actor, { id, access }) =>
    changeOps(actor, id, async (user, transaction) => {
      const changes = changesBetween(user, { access });
      if (!changes) return;
      await user.update({ access }, { transaction });
      await sessions.recheck(id, transaction);
      await log(actor, 'updated', { user, changes }, transaction);
    });

  return {
    claimingNumber,
    takeFromRider,
    enrol,
    changeNumber,
    addOps,
    setOpsActive,
    setAccess,
    listOps: db.User.readOpsPage,
    opsChoices: db.User.readOpsChoices,
  };
}
