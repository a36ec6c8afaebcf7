import { DAY, HOUR } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { later } from '../../utils/clock.js';
import { hashSecret, newToken } from '../../utils/secrets.js';

/** How long a session lasts unused. */
const IDLE_LIFE_MS = { rider: 180 * DAY, driver: 30 * DAY, ops: DAY };
const RENEW_EVERY_MS = HOUR;

export function createSessionService({ db, bus, clock }) {
  const expiryFor = (role) => later(clock.now(), IDLE_LIFE_MS[role]);

  async function open(user) {
    const token = newToken();
    await db.Session.create({
      tokenHash: hashSecret(token),
      userId: user.id,
      expiresAt: expiryFor(user.role),
    });
    return token;
  }

  /** Asks the database every time, so a session that ended on any server ends here at once. */
  async function findUser(token) {
    const user = await db.Session.findUser(hashSecret(token));
    if (!user || user.sessionExpiresAt <= clock.now()) return null;
    const expiresAt = expiryFor(user.role);
    if (expiresAt - user.sessionExpiresAt >= RENEW_EVERY_MS) {
      await db.Session.update({ expiresAt }, { where: { id: user.sessionId } });
    }
    return user;
  }

  async function stillLive(sessionIds) {
    const live = await db.Session.findAll({
      attributes: ['id'],
      where: { id: sessionIds, expiresAt: { [Op.gt]: clock.now() } },
      raw: true,
    });
    return new Set(live.map(({ id }) => id));
  }

  async function revoke(where, transaction) {
    await db.Session.destroy({ where, transaction });
    await bus.publish('sessions', { userId: where.userId }, transaction);
  }

  return {
    open,
    findUser,
    stillLive,
    signOut: (user) =>
      db.transaction((transaction) => revoke({ userId: user.id, id: user.sessionId }, transaction)),
    revokeAll: (userId, transaction) => revoke({ userId }, transaction),
  };
}
