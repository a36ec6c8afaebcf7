import { SECOND } from '@tyari/common/limits.js';
import { clamp } from 'es-toolkit/math';

const CHECK_EVERY_MS = SECOND;

/**
 * A clock that keeps PostgreSQL's time, so that all servers agree whatever their machines say.
 * Between checks it runs on the monotonic timer, so reading it asks the database nothing.
 */
export function createDatabaseClock() {
  let originMs = Date.now() - performance.now();

  async function check(db) {
    const askedAt = performance.now();
    const [{ time }] = await db.sql('SELECT clock_timestamp() AS time');
    const answeredAt = performance.now();
    // The database read its clock somewhere in between. Moving no further than that proves keeps a
    // slow answer from setting the clock wrong.
    originMs = clamp(originMs, time - answeredAt, time - askedAt);
  }

  return {
    now: () => new Date(originMs + performance.now()),

    /** Sets the clock and keeps it set. Gives a function that ends the checks. */
    async follow({ db, background }) {
      // The first check waits for a connection, which makes it a rough one.
      await check(db);
      await check(db);
      const checkAgain = background.coalesced("reading the database's time", () => check(db));
      const timer = setInterval(checkAgain, CHECK_EVERY_MS).unref();
      return () => clearInterval(timer);
    },
  };
}
