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

  /** Wraps a task so that one run goes at a time, and calls made meanwhile share the next run. */
  function oneAtATime(name, task) {
    let current = Promise.resolve();
    let next = null;
    return () => {
      next ??= run(name, async () => {
        await current;
        [current, next] = [next, null];
        await task();
      });
      return next;
    };
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  return { run, oneAtATime, idle };
}
