import { placeLine } from '@tyari/common/places.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { groupBy } from '../../utils/groupBy.js';
import { isMobile, parsePhone } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';

const USUAL_PLACES = 6;

/** The places most used as this end of a trip, then those of the other end, for the way back. */
function usualPlaces(rides, end, otherEnd) {
  const byUse = (name) =>
    [...groupBy(rides, (ride) => placeLine(ride[name])).values()]
      .sort((one, other) => other.length - one.length)
      .map(([latest]) => latest[name]);
  const places = groupBy([...byUse(end), ...byUse(otherEnd)], placeLine);
  return [...places.values()].map(([first]) => first).slice(0, USUAL_PLACES);
}

/** People who phone the desk. A mobile number is one rider's account, and a landline has guests. */
export function createCallerService({ db, clock, dormancy, quotes }) {
  async function findRider(caller, transaction) {
    const [user] = await db.callers.readPeople(caller, transaction);
    if (user && user.role !== 'rider') throw new Refusal('phone_is_staff');
    return user;
  }

  async function lookUp(typed) {
    const parsed = parsePhone(typed);
    const [holder, rides] = await Promise.all([
      isMobile(parsed) ? findRider({ phone: parsed.number }) : null,
      db.callers.readRecentRides(parsed.number, clock.now()),
    ]);
    const account = (await dormancy.isDormant(holder)) ? null : holder;
    return {
      phone: parsed.number,
      isLandline: !isMobile(parsed),
      hasApp: account?.isDeskOnly === false,
      firstName: account?.firstName ?? null,
      language: account?.language ?? null,
      guests: isMobile(parsed) ? [] : [...new Set(rides.map(({ firstName }) => firstName))],
      pickups: usualPlaces(rides, 'pickup', 'dropoff'),
      dropoffs: usualPlaces(rides, 'dropoff', 'pickup'),
      openRides: rides.filter(({ status }) => isOpen(status)),
    };
  }

  async function findOrAdd(caller, transaction) {
    const isGuest = !isMobile(parsePhone(caller.phone));
    await db.callers.addIfNew({ ...caller, isGuest, now: clock.now() }, transaction);
    return db.User.findByPk((await findRider(caller, transaction)).id, { transaction });
  }

  /** Asking a fare renames no one and closes no account. Until `confirm`, it is the holder's quote. */
  async function quote({ phone: typed, firstName, language = null, isNew, ...trip }) {
    const caller = { phone: parsePhone(typed).number, firstName, language };
    const staysDormant = await dormancy.tryName(caller.phone, { firstName, isNew });
    const made = await quotes.create((await findOrAdd(caller)).id, trip);
    await db.callers.noteQuoted({ quoteId: made.id, ...caller });
    return staysDormant ? { ...made, riderId: null } : made;
  }

  /**
   * Makes a quote the caller's own, in the transaction that books it, so that a refusal changes no
   * account. A name and a language that were chosen in the app are left alone.
   */
  async function confirm(quoteId, transaction) {
    const caller = await db.callers.readQuoted(quoteId, transaction);
    if (!caller) return;
    const { firstName, language } = caller;
    await dormancy.wakeOrClose(caller, transaction);
    const rider = await findOrAdd(caller, transaction);
    if (rider.isDeskOnly) rider.set({ firstName, language: language ?? rider.language });
    else rider.firstName ??= firstName;
    await rider.save({ transaction });
    await db.callers.giveQuote(quoteId, rider.id, transaction);
  }

  return { lookUp, quote, confirm };
}
