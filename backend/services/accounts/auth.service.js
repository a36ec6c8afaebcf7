import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';

export function createAuthService({ db, clock, signInCodes, sessions }) {
  async function sendCode({ phone: typed, address, language }) {
    const { number: phone, country } = parseMobile(typed);
    return { phone, resendAt: await signInCodes.send({ phone, country, address, language }) };
  }

  async function proveNumber(typed, code) {
    const phone = parseMobile(typed).number;
    await signInCodes.redeem(phone, code);
    const user = await db.User.findByPhone(phone);
    if (user?.deactivatedAt) throw new Refusal('account_deactivated');
    return { phone, user };
  }

  /** Any number signs in, and an unknown one becomes a rider. */
  async function signIn({ phone: typed, code, language }) {
    const { phone, user: known } = await proveNumber(typed, code);
    const user = known
      ? await known.update({ language, isDeskOnly: false })
      : await db.User.create({ phone, language, createdAt: clock.now() });
    return { token: await sessions.open(user), user };
  }

  async function signInToAdmin({ phone, code }) {
    const { user } = await proveNumber(phone, code);
    if (user?.role !== 'ops') throw new Refusal('ops_only');
    return { token: await sessions.open(user), user };
  }

  return { sendCode, signIn, signInToAdmin };
}
