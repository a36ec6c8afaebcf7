/** What ops have set up: the active service areas and the settings. Kept in memory until they change. */
export function createOperationService({ db, bus }) {
  let loaded = null;

  const forget = () => {
    loaded = null;
  };

  async function load() {
    try {
      const [areas, settings] = await Promise.all([
        db.ServiceArea.findAll({
          attributes: ['id', 'name', 'polygon'],
          where: { active: true },
          order: ['name'],
          raw: true,
        }),
        db.Settings.findOne({ attributes: { exclude: ['onlyRow'] }, raw: true }),
      ]);
      return { areas, ...settings };
    } catch (error) {
      forget();
      throw error;
    }
  }

  /** Call it in the transaction that changes an area or a setting. */
  async function announceChange(transaction) {
    transaction.afterCommit(forget);
    await bus.publish('service', {}, transaction);
  }

  bus.on('service', forget);
  bus.on('resync', forget);

  return { current: () => (loaded ??= load()), announceChange };
}
