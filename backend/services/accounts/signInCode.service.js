import { randomInt } from 'node:crypto';
import { HOME_COUNTRY } from '@tyari/common/city.js';
import { HOUR, MINUTE, SECOND, SIGN_IN_CODE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { hashSecret } from '../../utils/secrets.js';
import { translatorFor } from '../../utils/translate.js';

const { digits, lifeMs, attempts, resendAfterMs, sendsPerHour } = SIGN_IN_CODE;

const newCode = () => String(randomInt(10 ** digits)).padStart(digits, '0');
const hashCode = (phone, code) => hashSecret(`${phone} ${code}`);
const isStaff = (user) => user !== null && user.role !== 'rider' && !user.deactivatedAt;

export function createSignInCodeService({ db, clock, logger, smsLimits, sms }) {
  async function checkLimitsOfNumber(phone, now, transaction) {
    const recent = await db.SignInCode.findAll({
      where: { phone, createdAt: { [Op.gt]: earlier(now, HOUR) } },
      order: ['createdAt'],
      transaction,
    });
    const waitFor = (code, ms) => later(code.createdAt, ms) - now;

    if (recent.length >= sendsPerHour) {
      const retryAfterMinutes = Math.ceil(waitFor(recent[0], HOUR) / MINUTE);
      throw new Refusal('too_many_codes', { retryAfterMinutes });
    }
    const last = recent.at(-1);
    if (last && !last.sendFailed && waitFor(last, resendAfterMs) > 0) {
      const retryAfterSeconds = Math.ceil(waitFor(last, resendAfterMs) / SECOND);
      throw new Refusal('resend_too_soon', { retryAfterSeconds });
    }
  }

  async function checkSmsBill({ address, country, now }, transaction) {
    const sent = await db.SignInCode.countRecent({ address, country, now }, transaction);
    const isAbroad = country !== HOME_COUNTRY;
    const spent = {
      address: sent.fromAddress >= smsLimits.perAddressPerHour,
      country: isAbroad && sent.toCountry >= smsLimits.perForeignCountryPerDay,
      abroad: isAbroad && sent.abroad >= smsLimits.abroadPerDay,
      day: sent.total >= smsLimits.perDay,
    };
    const cap = Object.keys(spent).find((name) => spent[name]);
    if (!cap) return;
    logger.warn('an SMS cap is spent', { cap });
    throw new Refusal('sms_cap_reached');
  }

  function record({ phone, country, address, code, user }) {
    return db.transaction(async (transaction) => {
      await db.SignInCode.lockSending(transaction);
      const now = clock.now();
      await checkLimitsOfNumber(phone, now, transaction);
      if (!isStaff(user)) await checkSmsBill({ address, country, now }, transaction);
      const codeHash = hashCode(phone, code);
      return db.SignInCode.create(
        { phone, country, address, codeHash, createdAt: now, expiresAt: later(now, lifeMs) },
        { transaction },
      );
    });
  }

  // Dated back, so that it also counts as spent for a request that read the clock a moment earlier.
  const expire = (where, transaction) =>
    db.SignInCode.update({ expiresAt: new Date(0) }, { where, transaction });

  /** Texts a fresh code, and gives the time from which another may be asked for. */
  async function send({ phone, country, address, language }) {
    const user = await db.User.findByPhone(phone);
    const code = newCode();
    const stored = await record({ phone, country, address, code, user });
    const t = translatorFor(language ?? user?.language);
    const text = t('sms.code', { code, minutes: lifeMs / MINUTE });

    if ((await sms.send({ to: phone, text, lifeMs })) === 'failed') {
      // The code stays good, since a gateway that hung may yet deliver it.
      await stored.update({ sendFailed: true });
      throw new Refusal('sms_failed');
    }
    await expire({ phone, id: { [Op.lt]: stored.id }, sendFailed: false });
    return later(stored.createdAt, resendAfterMs);
  }

  /** Refuses a wrong code. A wrong guess counts against every code that it could have hit. */
  async function verify(phone, code, { spend }) {
    // The refusal is thrown only after the commit, or the count of guesses would roll back.
    const refusal = await db.transaction(async (transaction) => {
      const unexpired = await db.SignInCode.findAll({
        where: { phone, expiresAt: { [Op.gt]: clock.now() } },
        order: ['id'],
        ...locked(transaction),
      });
      const live = unexpired.filter((stored) => stored.attempts < attempts);
      if (live.length === 0) {
        return new Refusal(unexpired.length > 0 ? 'too_many_attempts' : 'code_expired');
      }

      const where = { id: unexpired.map(({ id }) => id) };
      if (live.some((stored) => stored.codeHash === hashCode(phone, code))) {
        if (spend) await expire(where, transaction);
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
    redeem: (phone, code) => verify(phone, code, { spend: true }),
    check: (phone, code) => verify(phone, code, { spend: false }),
  };
}
