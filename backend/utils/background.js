import { coalesce } from '@tyari/common/coalesce.js';
import { describeError } from './logger.js';

/** Work that no request waits for. Its failures are logged, and a shutdown waits for it. */
export function createBackground(logger) {
  const running = new Set();

  function run(name, task) {
    const work = (async () => task())()
      .catch((error) => logger.error(`${name} failed`, describeError(error)))
      .finally(() => running.delete(work));
    running.add(work);
    return work;
  }

  /** A task whose runs never overlap, and which a shutdown waits for from the moment it is asked. */
  function coalesced(name, task) {
    const runOnce = coalesce(() => run(name, task));
    return () => run(name, runOnce);
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  return { run, coalesced, idle };
}
