import { locked } from '../../models/locks.js';
import { cachedUntilChanged } from '../../realtime/cachedUntilChanged.js';
import { changesBetween } from './opsLog.service.js';

/** What ops set on the Settings page: the company's details, the dispatch number, the ETA scale. */
export function createCompanySettingsService({ db, bus, opsLog }) {
  const read = () => db.Settings.findOne({ attributes: { exclude: ['onlyRow'] }, raw: true });
  const cache = cachedUntilChanged(bus, read);

  const update = (actor, fields) =>
    db.transaction(async (transaction) => {
      const settings = await db.Settings.findOne(locked(transaction));
      const changes = changesBetween(settings, fields);
      if (!changes) return;
      await settings.update(fields, { transaction });
      await opsLog.record(actor, 'settings.updated', { details: { changes } }, transaction);
      await cache.announceChange(transaction);
    });

  return { current: cache.read, read, update };
}
