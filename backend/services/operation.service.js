import { isInsideAreas } from '@tyari/common/geo.js';
import { Op } from 'sequelize';

export const isServed = ({ pickup, dropoff }, areas) =>
  isInsideAreas(pickup, areas) && isInsideAreas(dropoff, areas);

/** What ops have set up: the active service areas and the settings. Kept in memory until they change. */
export function createOperationService({ db, bus, clock }) {
  let loaded = null;

  const forget = () => {
    loaded = null;
  };

  const activeAreas = (transaction) =>
    db.ServiceArea.findAll({
      attributes: ['id', 'name', 'polygon'],
      where: { active: true },
      order: ['name'],
      raw: true,
      transaction,
    });

  async function load() {
    try {
      const [areas, settings] = await Promise.all([
        activeAreas(),
        db.Settings.findOne({ attributes: { exclude: ['onlyRow'] }, raw: true }),
      ]);
      return { areas, ...settings };
    } catch (error) {
      forget();
      throw error;
    }
  }

  async function expireUnservedQuotes(transaction) {
    const now = clock.now();
    const areas = await activeAreas(transaction);
    const live = await db.Quote.findAll({
      attributes: ['id', 'pickup', 'dropoff'],
      where: { expiresAt: { [Op.gt]: now }, routeGeometry: { [Op.not]: null } },
      raw: true,
      transaction,
    });
    const id = live.filter((quote) => !isServed(quote, areas)).map((quote) => quote.id);
    await db.Quote.update({ expiresAt: now }, { where: { id }, transaction });
  }

  /** Call it in the transaction that changes an area or a setting. */
  async function announceChange(transaction) {
    await expireUnservedQuotes(transaction);
    transaction.afterCommit(forget);
    await bus.publish('service', {}, transaction);
  }

  bus.on('service', forget);
  bus.on('resync', forget);

  return { current: () => (loaded ??= load()), announceChange };
}
