/**
 * Keeps what `load` gives in this server's memory, until any server announces a change on the
 * `topic`: by default, that ops changed how the service is set up.
 */
export function cachedUntilChanged(bus, load, topic = 'service') {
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
    await bus.publish(topic, {}, transaction);
  }

  bus.on(topic, clear);
  bus.on('resync', clear);

  return { read, announceChange };
}
