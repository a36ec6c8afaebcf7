import { UniqueConstraintError } from 'sequelize';
import { locked } from '../../models/locks.js';
import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { changesBetween } from '../company/opsLog.service.js';

/** The accounts of drivers and ops, which exist only because someone here made them. */
export function createStaffService({ db, clock, sessions, opsLog }) {
  /** A transaction that gives someone a number. If another takes it first, a second run says who. */
  const claimingNumber = (work) =>
    db.transaction(work).catch((error) => {
      if (error instanceof UniqueConstraintError) return db.transaction(work);
      throw error;
    });

  /** Refuses a number that is in use. With `convertRider`, gives its rider, signed out, instead. */
  async function takeFromRider(phone, convertRider, transaction) {
    const holder = await db.User.findByPhone(phone, locked(transaction));
    if (!holder) return null;
    if (holder.role !== 'rider') {
      const driver = await db.Driver.findByPk(holder.id, { transaction });
      const name = `${driver?.fullName ?? holder.firstName} (${holder.role})`;
      throw new Refusal(holder.deactivatedAt ? 'phone_deactivated' : 'phone_taken', { name });
    }
    if (!convertRider) throw new Refusal('phone_is_rider');
    if (await db.Ride.count({ where: { riderId: holder.id, isOpen: true }, transaction })) {
      throw new Refusal('rider_on_ride');
    }
    await sessions.revokeAll(holder.id, transaction);
    return holder;
  }

  async function enrol({ phone: typed, firstName, role, convertRider }, transaction) {
    const phone = parseMobile(typed).number;
    const rider = await takeFromRider(phone, convertRider, transaction);
    return rider
      ? rider.update({ role, firstName }, { transaction })
      : db.User.create({ phone, role, firstName, createdAt: clock.now() }, { transaction });
  }

  /** A driver who tries a new SIM before telling ops becomes a rider. That account then gives way. */
  async function changeNumber(user, { phone: typed, convertRider }, transaction) {
    const phone = parseMobile(typed).number;
    if (phone === user.phone) return;
    const rider = await takeFromRider(phone, convertRider, transaction);
    await rider?.update({ deletionRequestedAt: clock.now() }, { transaction });
    await user.update({ phone }, { transaction });
    await sessions.revokeAll(user.id, transaction);
  }

  /** Tells whether anything changed. */
  async function setActive(user, active, transaction) {
    if (active === !user.deactivatedAt) return false;
    await user.update({ deactivatedAt: active ? null : clock.now() }, { transaction });
    await sessions.revokeAll(user.id, transaction);
    return true;
  }

  const addOps = (actor, person) =>
    claimingNumber(async (transaction) => {
      const user = await enrol({ ...person, role: 'ops' }, transaction);
      const details = { label: user.firstName, changes: changesBetween({}, { phone: user.phone }) };
      await opsLog.record(actor, 'account.created', { id: user.id, details }, transaction);
      return user;
    });

  const setOpsActive = (actor, id, active) =>
    db.transaction(async (transaction) => {
      if (id === actor.id && !active) throw new Refusal('own_account');
      // All are locked, so two people who deactivate each other cannot leave the desk empty.
      const everyone = await db.User.findAll({
        where: { role: 'ops' },
        order: ['id'],
        ...locked(transaction),
      });
      const [self, user] = [actor.id, id].map((wanted) =>
        everyone.find((each) => each.id === wanted),
      );
      if (self.deactivatedAt) throw new Refusal('signed_out');
      if (!user) throw new Refusal('not_found');
      if (!(await setActive(user, active, transaction))) return;
      const action = active ? 'account.reactivated' : 'account.deactivated';
      await opsLog.record(actor, action, { id, details: { label: user.firstName } }, transaction);
    });

  return {
    claimingNumber,
    enrol,
    changeNumber,
    setActive,
    addOps,
    setOpsActive,
    listOps: db.User.readOpsPage,
    opsChoices: db.User.readOpsChoices,
  };
}
