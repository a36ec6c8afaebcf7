import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const ITEMS_WITHOUT_REST = 50;
const REST_MS = 15;

/**
 * Hands out a sweep's items one by one. A large fleet's sweep rests after each, or for seconds on end
 * every step of a request would wait for one of them.
 */
export async function* paced(items) {
  let count = 0;
  for (const item of items) {
    yield item;
    await (++count > ITEMS_WITHOUT_REST ? sleep(REST_MS) : nextTurn());
  }
}
