import { DAY, DORMANT_AFTER_MS, HOUR } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { later } from '../../utils/clock.js';
import { hashSecret, newToken } from '../../utils/secrets.js';

/** How long a session lasts unused. */
export const IDLE_LIFE_MS = { rider: DORMANT_AFTER_MS, driver: 30 * DAY, ops: DAY };
const RENEW_EVERY_MS = HOUR;

export function createSessionService({ db, bus, clock, background }) {
  const expiryFor = (role) => later(clock.now(), IDLE_LIFE_MS[role]);
  const noteUse = ({ id }) => db.User.update({ lastSessionAt: clock.now() }, { where: { id } });

  async function open(user) {
    const token = newToken();
    await db.Session.create({
      tokenHash: hashSecret(token),
      userId: user.id,
      expiresAt: expiryFor(user.role),
    });
    await noteUse(user);
    return token;
  }

  /** Asks the database every time, so a session that ended on any server ends here at once. */
  async function findUser(token) {
    const user = await db.Session.readUser(hashSecret(token));
    if (!user || user.sessionExpiresAt <= clock.now()) return null;
    const expiresAt = expiryFor(user.role);
    if (expiresAt - user.sessionExpiresAt >= RENEW_EVERY_MS) {
      // A database that takes no writes can still serve the call.
      await background.run('renewing a session', async () => {
        await db.Session.update({ expiresAt }, { where: { id: user.sessionId } });
        await noteUse(user);
      });
    }
    return user;
  }

  /** A map from each session that is still live to its user's access level, if they have one. */
  async function stillLive(sessionIds) {
    const live = await db.Session.readLive(sessionIds, clock.now());
    return new Map(live.map(({ id, access }) => [id, access]));
  }

  /** Has every server check the user's open sockets again. */
  const recheck = (userId, transaction) => bus.publish('sessions', { userId }, transaction);

  async function revoke(where, transaction) {
    await db.Session.destroy({ where, transaction });
    await recheck(where.userId, transaction);
  }

  return {
    open,
    findUser,
    stillLive,
    recheck,
    signOut: (user) =>
      db.transaction((transaction) => revoke({ userId: user.id, id: user.sessionId }, transaction)),
    revokeOthers: (userId, keptSessionId, transaction) =>
      revoke({ userId, id: { [Op.ne]: keptSessionId } }, transaction),

    /** Also forgets the user's devices, one of which may be lost. */
    async revokeAll(userId, transaction) {
      await db.KnownDevice.destroy({ where: { userId }, transaction });
      await revoke({ userId }, transaction);
    },
  };
}
