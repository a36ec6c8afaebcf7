import { describeColour } from '@tyari/common/i18n.js';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { later } from '../../utils/clock.js';
import { translatorFor } from '../../utils/translate.js';

// "Your driver has arrived" does harm if it turns up long after.
export const NOTIFICATION_LIFE_MS = 5 * MINUTE;
const FIRST_RETRY_MS = 2 * SECOND;
// Longer than a push and a text can take to time out, one after the other.
const CLAIM_MS = 30 * SECOND;

const factsOf = ({ driverName, vehicle }, t) => ({
  driverName,
  ...vehicle,
  colour: vehicle && describeColour(vehicle.colour, t).toLowerCase(),
});

function isStillTrue({ whileRide, hasLeft, hasOtherRide, createdAt, expiresAt }, ride, now) {
  if (hasLeft || expiresAt <= now) return false;
  // Two quick taps must not lose the first one's text, which names the car.
  if (!whileRide || now - createdAt < FIRST_RETRY_MS) return true;
  return !hasOtherRide && Object.entries(whileRide).every(([name, value]) => ride[name] === value);
}

/** Stores pushes and texts, and tries each until it is sent, has expired or is no longer true. */
export function createNotifier({ db, bus, clock, background, pushes, sms, rideLinks }) {
  /**
   * Notifies one user, in their language. In a transaction, it is sent only if that commits.
   *
   *   event      names the words: `push.<role>.<event>.title` and `.body`, and `sms.<event>`
   *   channel    `push`, `sms`, or `push_or_sms`, which texts if no phone takes the push
   *   facts      fill in the words. With a `rideId`, so do the ride's driver and car
   *   link       `tracking` or `receipt`: a text's `{{link}}`, for a ride that the desk booked
   *   whileRide  fields such as `{ status }`. It is dropped once the ride differs, or the user has
   *              another ride
   */
  const send = (notification, transaction) => sendAll([notification], transaction);

  async function sendAll(notifications, transaction) {
    const createdAt = clock.now();
    const rows = notifications.map((notification) => {
      const {
        channel = 'push',
        lifeMs = NOTIFICATION_LIFE_MS,
        delayMs = 0,
        ...rest
      } = notification;
      const [dueAt, expiresAt] = [delayMs, lifeMs].map((ms) => later(createdAt, ms));
      return { ...rest, channel, createdAt, dueAt, expiresAt };
    });
    await db.Notification.bulkCreate(rows, { transaction, returning: false });
    await bus.publish('notify', {}, transaction);
  }

  /** Drops what has not gone out yet, for something that is no longer true. */
  const withdraw = ({ userId, event }, transaction) =>
    db.Notification.destroy({ where: { userId, event }, transaction });

  /** Tells whether another attempt is needed, and which phones have the push by now. */
  async function attempt(notification, ride) {
    const { user, event, channel, link, rideId, expiresAt } = notification;
    const t = translatorFor(user.language);
    const facts = { ...(ride && factsOf(ride, t)), ...notification.facts };
    const word = (key, more) => t(key, { replace: { ...facts, ...more } });
    const lifeMs = expiresAt - clock.now();
    const compose = async () =>
      word(`sms.${event}`, link && (await rideLinks.create(link, rideId)));
    const sendText = () => sms.sendTo(user, { compose, lifeMs });
    if (channel === 'sms') return { mustRetry: (await sendText()) === 'failed' };

    const push = {
      title: word(`push.${user.role}.${event}.title`),
      body: word(`push.${user.role}.${event}.body`),
      data: { event, ...(rideId && { rideId }) },
      // The privacy notice promises that Apple and Google keep no push for longer.
      lifeMs: Math.min(lifeMs, NOTIFICATION_LIFE_MS),
    };
    const { reachedTokens, hasFailed } = await pushes.sendTo(
      user,
      push,
      notification.reachedTokens,
    );
    if (channel === 'push' || reachedTokens.length > 0)
      return { mustRetry: hasFailed, reachedTokens };

    const outcome = await sendText();
    return { mustRetry: outcome === 'unreachable' ? hasFailed : outcome === 'failed' };
  }

  async function deliver(notification) {
    const { id, rideId, createdAt } = notification;
    const ride = rideId && (await db.Ride.read(rideId));
    const { mustRetry, reachedTokens } = isStillTrue(notification, ride, clock.now())
      ? await attempt(notification, ride)
      : {};
    if (!mustRetry) return db.Notification.destroy({ where: { id } });

    const now = clock.now();
    const dueAt = later(now, Math.max(FIRST_RETRY_MS, (now - createdAt) / 2));
    return db.Notification.update({ dueAt, reachedTokens }, { where: { id } });
  }

  const sendDue = background.coalesced('claiming notifications', async () => {
    const now = clock.now();
    for (const notification of await db.Notification.claimDue(now, later(now, CLAIM_MS))) {
      background.run('notifying', () => deliver(notification));
    }
  });

  bus.on('notify', sendDue);

  return { send, sendAll, withdraw, sendDue };
}
