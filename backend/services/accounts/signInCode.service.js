import { randomInt } from 'node:crypto';
import { MINUTE, SIGN_IN_CODE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { hashSecret } from '../../utils/secrets.js';
import { translatorFor } from '../../utils/translate.js';

const { digits, lifeMs, attempts, resendAfterMs } = SIGN_IN_CODE;

/** A code can be used, guessed at or replaced only within its scope. */
export const SCOPES = {
  anyDevice: 'any_device',
  knownDevice: 'known_device',
  numberChange: (userId) => `number_change ${userId}`,
};

const newCode = () => String(randomInt(10 ** digits)).padStart(digits, '0');
const hashCode = (phone, code) => hashSecret(`${phone} ${code}`);
const hashSpentCode = ({ phone, code, key }) => hashSecret(`${phone} ${code} ${key}`);
const isStaff = (user) => user !== null && user.role !== 'rider' && !user.deactivatedAt;

export function createSignInCodeService({ db, clock, sms, codeLimits, dormancy }) {
  function record({ holder, code, ...fields }) {
    const row = { ...fields, codeHash: hashCode(fields.phone, code), isForStaff: isStaff(holder) };
    return codeLimits.within({ ...row, holder }, ({ spentCap }, transaction) => {
      const createdAt = clock.now();
      const expiresAt = later(createdAt, lifeMs);
      return db.SignInCode.create({ ...row, spentCap, createdAt, expiresAt }, { transaction });
    });
  }

  // Dated back, so that it also counts as spent for a request that read the clock a moment earlier.
  const expire = (where, transaction, changes) =>
    db.SignInCode.update({ expiresAt: new Date(0), ...changes }, { where, transaction });

  /** A spent code is still good with the `key` of the request that spent it, whose reply may be lost. */
  async function isRetry(proof) {
    if (!proof.key) return false;
    const createdAt = { [Op.gt]: earlier(clock.now(), lifeMs) };
    const where = { phone: proof.phone, codeHash: hashSpentCode(proof), createdAt };
    return (await db.SignInCode.count({ where })) > 0;
  }

  /** Texts a fresh code, and gives the time from which another may be asked for. */
  async function send({ phone, country, address, scope, language }, wording = 'sms.code') {
    const user = await db.User.findByPhone(phone);
    const holder = (await dormancy.isDormant(user)) ? null : user;
    const code = newCode();
    const stored = await record({ phone, country, address, scope, code, holder });
    const t = translatorFor(language ?? holder?.language);
    const text = t(wording, { code, minutes: lifeMs / MINUTE });

    if ((await sms.send({ to: phone, text, lifeMs })) === 'failed') {
      // The code stays good, since a gateway that hung may yet deliver it.
      await stored.update({ sendFailed: true });
      throw new Refusal('sms_failed');
    }
    await expire({ phone, scope, id: { [Op.lt]: stored.id }, sendFailed: false });
    return later(stored.createdAt, resendAfterMs);
  }

  /** Refuses a wrong code. A wrong guess counts against every code that it could have hit. */
  async function verify(proof, { spend }) {
    if (await isRetry(proof)) return;
    const { phone, code, scope, key } = proof;
    // The refusal is thrown only after the commit, or the count of guesses would roll back.
    const refusal = await db.transaction(async (transaction) => {
      const unexpired = await db.SignInCode.findAll({
        where: { phone, scope, expiresAt: { [Op.gt]: clock.now() } },
        order: ['id'],
        ...locked(transaction),
      });
      const live = unexpired.filter((stored) => stored.attempts < attempts);
      if (live.length === 0) {
        return new Refusal(unexpired.length > 0 ? 'too_many_attempts' : 'code_expired');
      }

      const where = { id: unexpired.map(({ id }) => id) };
      if (live.some((stored) => stored.codeHash === hashCode(phone, code))) {
        if (spend) await expire(where, transaction, key && { codeHash: hashSpentCode(proof) });
        return null;
      }
      await db.SignInCode.increment('attempts', { where, transaction });
      const attemptsLeft = attempts - live.at(-1).attempts - 1;
      return attemptsLeft > 0
        ? new Refusal('wrong_code', { attemptsLeft })
        : new Refusal('too_many_attempts');
    });
    if (refusal) throw refusal;
  }

  return {
    send,
    redeem: (proof) => verify(proof, { spend: true }),
    check: (proof) => verify(proof, { spend: false }),
    spend: ({ phone, scope }, transaction) => expire({ phone, scope }, transaction),
  };
}
