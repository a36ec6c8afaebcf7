import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { SCOPES } from './signInCode.service.js';

export function createAuthService({ db, clock, sessions, knownDevices, dormancy, signInCodes }) {
  const scopeOf = async (phone, deviceKey) =>
    (await knownDevices.isKnown(phone, deviceKey)) ? SCOPES.knownDevice : SCOPES.anyDevice;

  async function sendCode({ phone: typed, address, language, deviceKey }) {
    const { number: phone, country } = parseMobile(typed);
    const scope = await scopeOf(phone, deviceKey);
    return {
      phone,
      resendAt: await signInCodes.send({ phone, country, address, scope, language }),
    };
  }

  async function proofOf({ phone: typed, code, deviceKey, 'idempotency-key': key }) {
    const phone = parseMobile(typed).number;
    return { phone, code, key, scope: await scopeOf(phone, deviceKey) };
  }

  /** Spends the code, and gives the number's account if it has one. */
  async function redeem(proof) {
    await signInCodes.redeem(proof);
    const user = await db.User.findByPhone(proof.phone);
    if (user?.deactivatedAt) throw new Refusal('account_deactivated');
    return user;
  }

  const admit = async (user, { deviceKey }) => ({
    user,
    token: await sessions.open(user),
    deviceKey: user.role === 'rider' ? undefined : await knownDevices.remember(user, deviceKey),
  });

  /** Any number signs in, and an unknown one becomes a rider. */
  async function signIn(attempt) {
    const proof = await proofOf(attempt);
    const { phone } = proof;
    const { language } = attempt;
    if (await dormancy.isDormant(await db.User.findByPhone(phone))) {
      // Not spent yet, since the answer comes with the same code.
      await signInCodes.check(proof);
      await dormancy.challenge(phone, attempt);
    }
    const known = await redeem(proof);
    const user = known
      ? await known.update({ language, isDeskOnly: false })
      : await db.User.create({ phone, language, createdAt: clock.now() });
    return admit(user, attempt);
  }

  async function signInToAdmin(attempt) {
    const user = await redeem(await proofOf(attempt));
    if (user?.role !== 'ops') throw new Refusal('ops_only');
    return admit(user, attempt);
  }

  return { sendCode, signIn, signInToAdmin };
}
