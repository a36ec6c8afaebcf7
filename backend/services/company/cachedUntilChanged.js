/**
 * Keeps what `load` gives in this server's memory, until any server announces that ops changed
 * how the service is set up.
 */
export function cachedUntilChanged(bus, load) {
  let cached = null;

  function clear() {
    cached = null;
  }

  const read = () =>
    (cached ??= load().catch((error) => {
      clear();
      throw error;
    }));

  /** Call it in the transaction that makes the change. */
  async function announceChange(transaction) {
    transaction.afterCommit(clear);
    await bus.publish('service', {}, transaction);
  }

  bus.on('service', clear);
  bus.on('resync', clear);

  return { read, announceChange };
}
