import { locked } from '../../models/columns.js';
import { changesBetween } from './records.js';

export function createOfficeService({ db, operation, opsLog }) {
  const readSettings = () =>
    db.Settings.findOne({ attributes: { exclude: ['onlyRow'] }, raw: true });

  const updateSettings = (actor, fields) =>
    db.transaction(async (transaction) => {
      const settings = await db.Settings.findOne(locked(transaction));
      const changes = changesBetween(settings, fields);
      if (!changes) return;
      await settings.update(fields, { transaction });
      await opsLog.record(actor, 'settings.updated', { details: { changes } }, transaction);
      await operation.announceChange(transaction);
    });

  return {
    readSettings,
    updateSettings,
    readLog: db.ops.pageOfLog,
    readChoices: db.ops.readChoices,
  };
}
