import { randomUUID } from 'node:crypto';
import { announcementText } from '@tyari/common/announcements.js';
import { MINUTE } from '@tyari/common/limits.js';
import { locked } from '../../models/locks.js';
import { REPEAT_WITHIN_MS } from '../../models/notes.js';
import { later } from '../../utils/clock.js';
import { cachedUntilChanged } from '../../realtime/cachedUntilChanged.js';

const AUDIENCE_OF_ROLE = { driver: 'drivers', rider: 'riders' };
const event = 'announcement';

/** Ops' notice to drivers and banner for riders. Each audience has at most one, until it expires. */
export function createAnnouncementService({ db, bus, clock, opsLog, notifier }) {
  const cache = cachedUntilChanged(bus, () =>
    db.Announcement.findAll({ order: ['audience'], raw: true }),
  );
  const isRunning = (announcement) => announcement?.expiresAt > clock.now();
  const list = async () => (await cache.read()).filter(isRunning);
  const current = async (audience) =>
    (await list()).find((each) => each.audience === audience) ?? null;

  /** Drops the pushes of the last notice that are still unsent, and sends those of the `next`. */
  async function replacePushes(next, transaction) {
    const drivers = await db.Driver.findAll({
      attributes: ['userId'],
      where: { onShift: true },
      include: { association: 'user', attributes: ['language'] },
      transaction,
    });
    await notifier.withdraw({ userId: drivers.map(({ userId }) => userId), event }, transaction);
    if (!next) return;
    const pushes = drivers.map(({ userId, user }) => ({
      userId,
      event,
      facts: { text: announcementText(next, user.language) },
    }));
    await notifier.sendAll(pushes, transaction);
  }

  /** Replaces the audience's announcement. The same words again only change when it expires. */
  async function publish(actor, { audience, en = null, nl = null, minutes }) {
    await db.transaction(async (transaction) => {
      // There may be no announcement yet to lock.
      await db.Settings.findOne(locked(transaction));
      const last = await db.Announcement.findByPk(audience, { raw: true, transaction });
      const isRepeat = isRunning(last) && last.en === en && last.nl === nl;
      const next = isRepeat ? last : { audience, id: randomUUID(), en, nl, createdAt: clock.now() };
      const expiresAt = later(clock.now(), minutes * MINUTE);
      if (isRepeat && Math.abs(expiresAt - last.expiresAt) < REPEAT_WITHIN_MS) return;
      await db.Announcement.upsert({ ...next, expiresAt }, { transaction });
      if (audience === 'drivers' && !isRepeat) await replacePushes(next, transaction);
      await opsLog.record(actor, `announcement.to_${audience}`, { id: next.id }, transaction);
      await cache.announceChange(transaction);
    });
    return current(audience);
  }

  const end = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const announcement = await db.Announcement.findOne({ where: { id }, ...locked(transaction) });
      if (!announcement) return;
      await announcement.destroy({ transaction });
      if (announcement.audience === 'drivers') await replacePushes(null, transaction);
      await opsLog.record(actor, 'announcement.ended', { id }, transaction);
      await cache.announceChange(transaction);
    });

  return { list, currentFor: ({ role }) => current(AUDIENCE_OF_ROLE[role]), publish, end };
}
