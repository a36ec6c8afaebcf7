import { isInsideAreas } from '@tyari/common/geo.js';
import { Op } from 'sequelize';
import { locked, lockRecord } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { cachedUntilChanged } from '../../realtime/cachedUntilChanged.js';
import { changesBetween } from './opsLog.service.js';
import { outlineOf, readOutlineFile } from './outline.js';

export const isServed = ({ pickup, dropoff }, areas) =>
  isInsideAreas(pickup, areas) && isInsideAreas(dropoff, areas);

export function createAreaService({ db, bus, clock, mapBounds, opsLog }) {
  const readActive = (transaction) =>
    db.ServiceArea.findAll({
      attributes: ['id', 'name', 'polygon'],
      where: { active: true },
      order: ['name'],
      raw: true,
      transaction,
    });
  const cache = cachedUntilChanged(bus, readActive);

  async function expireUnservedQuotes(transaction) {
    const now = clock.now();
    const areas = await readActive(transaction);
    const live = await db.Quote.findAll({
      attributes: ['id', 'pickup', 'dropoff'],
      where: { expiresAt: { [Op.gt]: now }, routeGeometry: { [Op.not]: null } },
      raw: true,
      transaction,
    });
    const id = live.filter((quote) => !isServed(quote, areas)).map((quote) => quote.id);
    await db.Quote.update({ expiresAt: now }, { where: { id }, transaction });
  }

  async function announce(actor, action, { area, changes }, transaction) {
    const details = { label: area.name, changes };
    await opsLog.record(actor, `area.${action}`, { id: area.id, details }, transaction);
    await expireUnservedQuotes(transaction);
    await cache.announceChange(transaction);
  }

  function create(actor, { polygon, ...fields }) {
    const outline = outlineOf(polygon, mapBounds);
    return db.transaction(async (transaction) => {
      const area = await db.ServiceArea.create({ ...fields, polygon: outline }, { transaction });
      await announce(actor, 'created', { area }, transaction);
      return area.id;
    });
  }

  function update(actor, { id, polygon, ...rest }) {
    const fields = { ...rest, polygon: polygon && outlineOf(polygon, mapBounds) };
    return db.transaction(async (transaction) => {
      const area = await lockRecord(db.ServiceArea, id, transaction);
      const found = changesBetween(area, fields);
      if (!found) return area;
      await area.update(fields, { transaction });
      const { polygon: isReshaped, ...changes } = found;
      if (isReshaped) changes.outline = { to: 'reshaped' };
      await announce(actor, 'updated', { area, changes }, transaction);
      return area;
    });
  }

  const remove = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const area = await db.ServiceArea.findByPk(id, locked(transaction));
      if (!area) return;
      await area.destroy({ transaction });
      await announce(actor, 'deleted', { area }, transaction);
    });

  return {
    active: cache.read,
    list: () => db.ServiceArea.findAll({ order: ['name', 'id'] }),
    readFile: (file) => readOutlineFile(file, mapBounds),
    read: (id) => db.ServiceArea.findByPk(id, { rejectOnEmpty: new Refusal('not_found') }),
    create: opsLog.once(create),
    update,
    remove,
  };
}
