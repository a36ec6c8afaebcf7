import { HOME_COUNTRY } from '@tyari/common/city.js';
import { HOUR, MINUTE, SECOND, SIGN_IN_CODE } from '@tyari/common/limits.js';
import pLimit from 'p-limit';
import { Op } from 'sequelize';
import { earlier, later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { SCOPES } from './signInCode.service.js';

const { resendAfterMs, sendsPerHour } = SIGN_IN_CODE;
const SENDS_KEPT_FOR_KNOWN_DEVICES = 2;
const SHARE_OF_ONE_ADDRESS = 1 / 4;
// The rest of each daily cap is kept for riders who already have an account.
const SHARE_OF_NEW_NUMBERS = 3 / 4;

/** How often a number may be sent a code, and how many codes the SMS bill allows. */
export function createCodeLimitService({ db, clock, logger, smsLimits }) {
  const inTurn = pLimit(1);

  async function checkNumber({ phone, scope, holder }, transaction) {
    const now = clock.now();
    const recent = await db.SignInCode.findAll({
      where: { phone, createdAt: { [Op.gt]: earlier(now, HOUR) } },
      order: ['id'],
      raw: true,
      transaction,
    });
    const waitFor = (code, ms) => later(code.createdAt, ms) - now;
    const tooMany = (oldest) =>
      new Refusal('too_many_codes', {
        retryAfterMinutes: Math.ceil(waitFor(oldest, HOUR) / MINUTE),
      });

    const fillsOpenSends = recent
      .filter((code) => code.scope !== SCOPES.knownDevice)
      .at(SENDS_KEPT_FOR_KNOWN_DEVICES - sendsPerHour);
    if (fillsOpenSends && holder && scope !== SCOPES.knownDevice) {
      const where = { userId: holder.id };
      if (await db.KnownDevice.count({ where, transaction })) throw tooMany(fillsOpenSends);
    }
    if (recent.length >= sendsPerHour) throw tooMany(recent[0]);

    const last = recent.findLast((code) => code.scope === scope);
    if (last && !last.sendFailed && waitFor(last, resendAfterMs) > 0) {
      const retryAfterSeconds = Math.ceil(waitFor(last, resendAfterMs) / SECOND);
      throw new Refusal('resend_too_soon', { retryAfterSeconds });
    }
  }

  /** Gives `spentCap({ isNew, adding })`, which names a cap that has no room left, if there is one. */
  async function readBill({ address, country }, transaction) {
    const sent = await db.SignInCode.countRecent(
      { address, country, now: clock.now() },
      transaction,
    );
    const daily = Object.entries({
      day: smsLimits.perDay,
      ...(country !== HOME_COUNTRY && {
        abroad: smsLimits.abroadPerDay,
        country: smsLimits.perForeignCountryPerDay,
      }),
    });

    return ({ isNew, adding = 0 }) => {
      const usable = (limit) => Math.max(1, Math.floor(limit * (isNew ? SHARE_OF_NEW_NUMBERS : 1)));
      const caps = [
        ...daily.map(([name, limit]) => [name, sent[name], usable(limit)]),
        ...daily.map(([name, limit]) => [
          'address',
          sent[`${name}FromAddress`],
          usable(limit * SHARE_OF_ONE_ADDRESS),
        ]),
        ['address', sent.hourFromAddress, smsLimits.perAddressPerHour],
      ];
      return caps.find(([, count, limit]) => count + adding >= limit)?.[0];
    };
  }

  /** Refuses a request past a limit. Gives the cap that it would be the last new number to fit in. */
  async function check(request, transaction) {
    await checkNumber(request, transaction);
    if (request.isForStaff) return undefined;
    const spentCap = await readBill(request, transaction);
    if (spentCap({ isNew: !request.holder })) throw new Refusal('sms_cap_reached');
    return spentCap({ isNew: true, adding: 1 });
  }

  /** Runs `store({ spentCap }, transaction)` if the request is within every limit. */
  async function within(request, store) {
    // Checked before the lock too, so that a flood of refused requests holds up no one. Those that
    // pass wait here, and not each on a connection of its own.
    await check(request);
    return inTurn(() =>
      db.transaction(async (transaction) => {
        await db.SignInCode.lockSending(transaction);
        const spentCap = await check(request, transaction);
        if (spentCap) logger.warn('an SMS cap is spent', { cap: spentCap });
        return store({ spentCap }, transaction);
      }),
    );
  }

  /** The caps that now turn a new number away, as `{ cap, country, since }`. */
  async function listSpent() {
    const spent = new Map();
    for (const code of await db.SignInCode.readLastToFit(clock.now())) {
      const cap = (await readBill(code))({ isNew: true });
      const country = cap === 'country' ? code.country : null;
      if (cap) spent.set(`${cap} ${country}`, { cap, country, since: code.createdAt });
    }
    return [...spent.values()];
  }

  return { within, listSpent };
}
