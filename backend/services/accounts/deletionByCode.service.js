import { parseMobile } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { SCOPES } from './signInCode.service.js';

/** Deleting an account without the app, for whoever can read the texts sent to its number. */
export function createDeletionByCodeService({ db, accounts, dormancy, signInCodes }) {
  /**
   * Tells whether the number had an account. The code is not spent, so that a form sent twice, or
   * again after a lost reply, gets the same answer.
   */
  async function request({ phone: typed, code }) {
    const phone = parseMobile(typed).number;
    await signInCodes.check({ phone, code, scope: SCOPES.anyDevice });
    // A dormant account is closed without a word, since the visitor may be its number's new holder.
    await dormancy.freeNumber(phone);
    const user = await db.User.findByPhone(phone);
    // A closed account keeps its number until it is erased.
    if (!user) return (await db.User.count({ where: { phone, numberLostAt: null } })) > 0;
    if (user.deactivatedAt) throw new Refusal('account_deactivated');
    if (user.role === 'ops') throw new Refusal('forbidden');
    await accounts.requestDeletion(user);
    return true;
  }

  return { request };
}
