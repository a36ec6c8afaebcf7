import { lettersAndDigits } from '@tyari/common/text.js';
import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

const NAME_GUESSES = 3;

// A name may be all symbols.
const nameKey = (name) => lettersAndDigits(name) || name;

const opensWith = (user, firstName) =>
  Boolean(firstName && user.firstName) &&
  user.nameGuesses < NAME_GUESSES &&
  nameKey(firstName) === nameKey(user.firstName);

/**
 * Carriers recycle numbers. So whoever holds the number of a long unused rider's account gets
 * nothing of it until they give its first name.
 */
export function createDormancyService({ db, clock, sessions }) {
  const isDormant = async (user, transaction) =>
    Boolean(user) && db.riders.isDormant(user.id, clock.now(), transaction);

  /** Runs `work(user, transaction)` only if the number's account is dormant. */
  async function ifDormantWithin(transaction, phone, work) {
    const user = await db.User.findByPhone(phone, locked(transaction));
    return (await isDormant(user, transaction)) ? work(user, transaction) : null;
  }

  const ifDormant = (phone, work) =>
    db.transaction((transaction) => ifDormantWithin(transaction, phone, work));

  /** Frees the number. Until the account is erased, ops can move it to its owner's new one. */
  async function setAside(user, transaction) {
    const now = clock.now();
    await user.update({ deletionRequestedAt: now, numberLostAt: now }, { transaction });
    await sessions.revokeAll(user.id, transaction);
  }

  /** Locks the account that has the number. A dormant one gives the number up instead. */
  async function lockHolder(phone, transaction) {
    const holder = await db.User.findByPhone(phone, locked(transaction));
    if (!(await isDormant(holder, transaction))) return holder;
    await setAside(holder, transaction);
    return null;
  }

  /** The changes that put an account back in use. */
  const awake = () => ({
    lastSessionAt: clock.now(),
    nameGuesses: 0,
    numberLostAt: null,
    deletionRequestedAt: null,
    isHeld: false,
  });

  /** At sign-in, for someone who has proved the number. Refuses until they say who they are. */
  async function challenge(phone, { firstName, isNew }) {
    // The refusal is thrown only after the commit, or the count of guesses would roll back.
    const refusal = await ifDormant(phone, async (user, transaction) => {
      if (isNew || !user.firstName) return setAside(user, transaction);
      if (!firstName) return new Refusal('name_needed');
      const isRight = opensWith(user, firstName);
      await user.update(isRight ? awake() : { nameGuesses: user.nameGuesses + 1 }, { transaction });
      if (isRight) return null;
      const attemptsLeft = NAME_GUESSES - user.nameGuesses;
      return attemptsLeft > 0
        ? new Refusal('wrong_name', { attemptsLeft })
        : new Refusal('too_many_names');
    });
    if (refusal) throw refusal;
  }

  /**
   * At the desk, the right `firstName` wakes the account. Tells whether it stays dormant, which with
   * `isNew: false` is refused instead. It costs no guess, since the desk spells by ear.
   */
  const tryName = (phone, { firstName, isNew = true }) =>
    ifDormant(phone, async (user, transaction) => {
      const opens = opensWith(user, firstName);
      if (opens) await user.update(awake(), { transaction });
      else if (!isNew && user.firstName) throw new Refusal('name_needed');
      return !opens;
    });

  /** When the desk books: the right `firstName` wakes the account, and any other closes it. */
  const wakeOrClose = ({ phone, firstName }, transaction) =>
    ifDormantWithin(transaction, phone, (user) =>
      opensWith(user, firstName)
        ? user.update(awake(), { transaction })
        : setAside(user, transaction),
    );

  const freeNumber = (phone) => ifDormant(phone, setAside);

  return { isDormant, lockHolder, awake, challenge, tryName, wakeOrClose, freeNumber };
}
