import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';

const RECEIPTS_READY_AFTER_MS = 15 * MINUTE;

const without = (tokens, others) => tokens.filter((token) => !others.includes(token));

/** Users' phones, and single attempts to reach them. Retrying is the notifier's job. */
export function createPushService({ db, clock, pushSender }) {
  const registerDevice = (user, { token, platform }) =>
    db.transaction(async (transaction) => {
      const { sessionId } = user;
      if (!(await db.Session.findByPk(sessionId, locked(transaction)))) {
        throw new Refusal('signed_out');
      }
      await db.DeviceToken.destroy({
        where: { sessionId, token: { [Op.ne]: token } },
        transaction,
      });
      await db.DeviceToken.upsert(
        { token, platform, userId: user.id, sessionId, updatedAt: clock.now() },
        { transaction },
      );
    });

  async function tokensOf(userId) {
    const devices = await db.DeviceToken.findAll({
      where: { userId },
      // A phone stops ringing once its driver's shift has moved to another.
      include: { association: 'session', attributes: [], where: { hasShift: { [Op.not]: false } } },
    });
    return devices.map(({ token }) => token);
  }

  const dropTokens = (tokens) => db.DeviceToken.destroy({ where: { token: tokens } });

  /** Pushes to each of the user's phones that an earlier attempt did not reach. */
  async function sendTo({ id, role }, push, reachedBefore) {
    const tokens = without(await tokensOf(id), reachedBefore);
    if (tokens.length === 0) return { reachedTokens: reachedBefore, hasFailed: false };

    const messages = tokens.map((token) => ({ token, role, ...push }));
    const { tickets, deadTokens, failedTokens = [] } = await pushSender.send(messages);
    const reached = without(tokens, [...deadTokens, ...failedTokens]);
    const hasFailed = failedTokens.length > 0;
    const now = clock.now();
    if (deadTokens.length > 0) await dropTokens(deadTokens);
    await db.PushTicket.bulkCreate(tickets.map((ticket) => ({ ...ticket, createdAt: now })));
    await db.deliveryFaults.record('push_failing', { hasFailed, now });
    return { reachedTokens: [...reachedBefore, ...reached], hasFailed };
  }

  /** Some dead tokens come to light only in the delivery receipts. */
  async function checkReceipts() {
    const where = { createdAt: { [Op.lte]: earlier(clock.now(), RECEIPTS_READY_AFTER_MS) } };
    const tickets = await db.PushTicket.findAll({ where, raw: true });
    if (tickets.length === 0) return;
    await dropTokens(await pushSender.findDeadTokens(tickets));
    await db.PushTicket.destroy({ where });
  }

  return { registerDevice, sendTo, checkReceipts };
}
