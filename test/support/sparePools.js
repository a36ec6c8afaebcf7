import { openModels } from '../../backend/app.js';

/**
 * Passes the pools that one backend has closed on to the next. A new connection has to read the
 * catalogue and plan every statement, which is more work for PostgreSQL than most tests give it.
 */
export function createSparePools() {
  const spares = new Map();

  function openDatabase(...request) {
    const key = JSON.stringify(request);
    const db = spares.get(key) ?? openModels(...request);
    spares.delete(key);

    async function close() {
      if (spares.has(key)) await db.close();
      else spares.set(key, db);
    }
    return { ...db, close };
  }

  return { openDatabase, close: () => Promise.all([...spares.values()].map((db) => db.close())) };
}
