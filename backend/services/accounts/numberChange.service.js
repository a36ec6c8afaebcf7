import { lockRecord } from '../../models/locks.js';
import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { changesBetween } from '../company/opsLog.service.js';
import { SCOPES } from './signInCode.service.js';

// An account that lost its number to a new holder is closed, but its owner did not ask for that.
const mayMove = (user) =>
  user?.role === 'rider' &&
  !user.isGuest &&
  !user.erasedAt &&
  (!user.deletionRequestedAt || user.numberLostAt);

/** Moves a rider's account to a number that they prove with a code, in the app or through the desk. */
export function createNumberChangeService({
  db,
  clock,
  opsLog,
  sessions,
  dormancy,
  signInCodes,
  staff,
}) {
  async function findMovable(actor, riderId) {
    const rider = await db.User.findByPk(riderId);
    if (!mayMove(rider)) throw new Refusal('not_found');
    // The move would free the blocked number for a new account.
    const { blockedAt } = await db.riders.readStanding(riderId, clock.now());
    if (blockedAt && actor.role === 'rider') throw new Refusal('rider_blocked');
    return rider;
  }

  async function sendCode(actor, { id = actor.id, phone: typed, address }) {
    const { number: phone, country } = parseMobile(typed);
    const rider = await findMovable(actor, id);
    if (await isUsing(rider, phone)) throw new Refusal('same_number');
    const request = { phone, country, address, language: rider.language };
    const scope = SCOPES.numberChange(id);
    return { phone, resendAt: await signInCodes.send({ ...request, scope }, 'sms.numberChange') };
  }

  const isUsing = async (rider, phone) =>
    rider.phone === phone && !rider.numberLostAt && !(await dormancy.isDormant(rider));

  /** Someone who tried a new SIM first has an account on it. With `replaceAccount`, that gives way. */
  async function takeFromHolder(rider, { phone, replaceAccount }, transaction) {
    if (phone === rider.phone && !rider.numberLostAt) return;
    const holder = await dormancy.lockHolder(phone, transaction);
    if (!holder) return;
    if (holder.role !== 'rider') throw new Refusal('number_not_for_riders');
    await staff.takeFromRider(phone, replaceAccount, transaction);
    await holder.update({ deletionRequestedAt: clock.now() }, { transaction });
  }

  /** Gives the number in E.164. */
  async function confirm(actor, { id = actor.id, phone: typed, code, replaceAccount }) {
    const phone = parseMobile(typed).number;
    if (await isUsing(await findMovable(actor, id), phone)) return phone;
    const proof = { phone, code, scope: SCOPES.numberChange(id) };
    // Not spent yet, since the answer may be a question.
    await signInCodes.check(proof);

    await staff.claimingNumber(async (transaction) => {
      const rider = await lockRecord(db.User, id, transaction);
      if (!mayMove(rider)) throw new Refusal('not_found');
      await takeFromHolder(rider, { phone, replaceAccount }, transaction);
      const details = { label: rider.firstName, changes: changesBetween(rider, { phone }) };
      await rider.update({ phone, ...dormancy.awake() }, { transaction });
      await signInCodes.spend(proof, transaction);
      await sessions.revokeOthers(id, actor.sessionId, transaction);
      if (actor.role === 'ops') {
        await opsLog.record(actor, 'rider.number_changed', { id, details }, transaction);
      }
    });
    return phone;
  }

  return { sendCode, confirm };
}
