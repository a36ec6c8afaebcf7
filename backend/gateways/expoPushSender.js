import { SECOND } from '@tyari/common/limits.js';
import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';

const ANSWER_WITHIN_MS = 10 * SECOND;

// The channels and the sound are the ones that the app sets up.
const ALERT_BY_ROLE = {
  rider: { channelId: 'ride-updates', sound: 'default' },
  driver: {
    channelId: 'driver-alerts',
    sound: 'ride_alert.wav',
    interruptionLevel: 'time-sensitive',
  },
};

const toExpoMessage = ({ token, role, title, body, data, lifeMs }) => ({
  to: token,
  title,
  body,
  data,
  priority: 'high',
  ttl: Math.ceil(lifeMs / SECOND),
  ...ALERT_BY_ROLE[role],
});

const UNKNOWN_DEVICE = 'DeviceNotRegistered';
const failure = (error) => ({ status: 'error', details: { error } });
const tokensOf = (outcomes) => outcomes.map(({ token }) => token);

/**
 * A PushSender has two methods. `send(messages)` takes `{ token, role, title, body, data, lifeMs }`
 * for each device. It gives `tickets`, an `{ id, token }` for each message that was accepted,
 * `deadTokens`, which will never work again, and any `failedTokens`, which are worth another try. One
 * bad token does not fail the others. Some time later, `findDeadTokens(tickets)` gives the tokens that
 * delivery has shown to be dead.
 *
 * This one uses Expo's push service.
 */
export function createExpoPushSender({ accessToken, logger }) {
  const httpAgent = new Agent({ headersTimeout: ANSWER_WITHIN_MS, bodyTimeout: ANSWER_WITHIN_MS });
  const expo = new Expo({ accessToken, httpAgent });

  // One request each, since a single token from another project would fail a whole batch.
  async function sendOne(message) {
    if (!Expo.isExpoPushToken(message.token)) return failure(UNKNOWN_DEVICE);
    try {
      return (await expo.sendPushNotificationsAsync([toExpoMessage(message)]))[0];
    } catch (error) {
      return failure(error.code ?? error.statusCode ?? error.cause?.code);
    }
  }

  // Only the cause is logged: Expo's own messages quote the token.
  function sortFailures(outcomes) {
    const failed = outcomes.filter(({ status }) => status === 'error');
    for (const { details } of failed) logger.warn('a push failed', { cause: details?.error });
    const isDead = ({ details }) => details?.error === UNKNOWN_DEVICE;
    return {
      deadTokens: tokensOf(failed.filter(isDead)),
      failedTokens: tokensOf(failed.filter((outcome) => !isDead(outcome))),
    };
  }

  return {
    async send(messages) {
      const outcomes = await Promise.all(
        messages.map(async (message) => ({ ...(await sendOne(message)), token: message.token })),
      );
      const accepted = outcomes.filter(({ status }) => status === 'ok');
      return {
        tickets: accepted.map(({ id, token }) => ({ id, token })),
        ...sortFailures(outcomes),
      };
    },

    async findDeadTokens(tickets) {
      const receipts = {};
      for (const ids of expo.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(ids));
      }
      return sortFailures(tickets.map(({ id, token }) => ({ ...receipts[id], token }))).deadTokens;
    },
  };
}
