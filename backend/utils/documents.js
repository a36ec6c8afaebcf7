import { MINUTE } from '@tyari/common/limits.js';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { createQueues } from './queues.js';
import { Refusal } from './refusal.js';

// Two, so that a long export leaves one for receipts.
const THREADS = 2;
const THREAD_HEAP_MB = 512;
export const MOST_WAITING = { ofOneAsker: 20, inAll: 200 };

/** Makes PDFs and exports on worker threads, which start when needed and end when idle. */
export function createDocuments() {
  const pool = new Piscina({
    filename: new URL('../views/documents.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 5 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB, maxYoungGenerationSizeMb: 8 },
    // On a busy machine, requests go first.
    niceIncrement: 5,
  });
  const onFreeThread = pLimit(THREADS);
  const enqueue = createQueues();
  const waitingAskers = [];

  /**
   * Gives the bytes that the worker's function named `kind` makes of what `load()` gives. Each asker
   * has one document made at a time, so the others wait behind one of theirs at most. Data is
   * loaded only once a thread is free, so a queue holds none.
   */
  async function render({ asker, kind, load }) {
    const ofAsker = waitingAskers.filter((other) => other === asker).length;
    if (ofAsker >= MOST_WAITING.ofOneAsker || waitingAskers.length >= MOST_WAITING.inAll) {
      throw new Refusal('too_many_requests', { retryAfterSeconds: 1 });
    }
    waitingAskers.push(asker);
    try {
      const make = async () => pool.run(await load(), { name: kind });
      return Buffer.from(await enqueue(asker, () => onFreeThread(make)));
    } finally {
      waitingAskers.splice(waitingAskers.indexOf(asker), 1);
    }
  }

  return { render, stop: () => pool.destroy() };
}
