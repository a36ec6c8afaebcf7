import { describeColour } from '@tyari/common/i18n.js';
import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { earlier } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { translatorFor } from '../../utils/translate.js';
import { pushesFor } from './ridePushes.js';

// "Your driver has arrived" does harm if it turns up long after.
export const PUSH_LIFE_MS = 5 * MINUTE;
const RECEIPTS_READY_AFTER_MS = 15 * MINUTE;

export function createPushService({ db, bus, clock, background, pushSender }) {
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

  async function messagesFor(pushes, { rideId, driverName, vehicle }) {
    const devices = await db.DeviceToken.findAll({
      where: { userId: pushes.map(({ userId }) => userId) },
      include: [
        { association: 'user', attributes: ['language'] },
        // A phone stops ringing once its driver's shift has moved to another.
        { association: 'session', attributes: [], where: { hasShift: { [Op.not]: false } } },
      ],
    });
    return devices.map(({ token, userId, user }) => {
      const { role, event } = pushes.find((push) => push.userId === userId);
      const t = translatorFor(user.language);
      const facts = {
        driverName,
        ...vehicle,
        colour: vehicle && describeColour(vehicle.colour, t).toLowerCase(),
      };
      return {
        token,
        role,
        title: t(`push.${role}.${event}.title`),
        body: t(`push.${role}.${event}.body`, facts),
        data: { event, rideId },
        lifeMs: PUSH_LIFE_MS,
      };
    });
  }

  const dropTokens = (tokens) => db.DeviceToken.destroy({ where: { token: tokens } });

  async function deliver(pushes, rideEvent = {}) {
    const messages = await messagesFor(pushes, rideEvent);
    if (messages.length === 0) return;
    const { tickets, deadTokens } = await pushSender.send(messages);
    if (deadTokens.length > 0) await dropTokens(deadTokens);
    await db.PushTicket.bulkCreate(
      tickets.map((ticket) => ({ ...ticket, createdAt: clock.now() })),
    );
  }

  const sendDue = background.coalesced('claiming pushes', async () => {
    for (const rideEvent of await db.RideEvent.claimPushes(clock.now())) {
      if (rideEvent.isOvertaken || clock.now() - rideEvent.recordedAt > PUSH_LIFE_MS) continue;
      background.run('push', () => deliver(pushesFor(rideEvent), rideEvent));
    }
  });

  const warnDriver = (userId, event) => deliver([{ role: 'driver', event, userId }]);

  /** Some dead tokens come to light only in the delivery receipts. */
  async function checkReceipts() {
    const where = { createdAt: { [Op.lte]: earlier(clock.now(), RECEIPTS_READY_AFTER_MS) } };
    const tickets = await db.PushTicket.findAll({ where, raw: true });
    if (tickets.length === 0) return;
    await dropTokens(await pushSender.findDeadTokens(tickets));
    await db.PushTicket.destroy({ where });
  }

  bus.on('ride', ({ pushDue }) => pushDue && sendDue());

  return { registerDevice, sendDue, warnDriver, checkReceipts };
}
