import { openModels } from '../../backend/app.js';
import { createDocuments } from '../../backend/utils/documents.js';

/**
 * Backends that are handed these `parts` pass their connections and document threads on to the next.
 * A new connection must plan every statement, and a new thread must load its fonts, which is more
 * work than most tests give them.
 */
export function createSparePools() {
  const spares = new Map();
  const documents = createDocuments();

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

  return {
    parts: { openDatabase, documents: { ...documents, stop() {} } },
    close: () => Promise.all([documents.stop(), ...[...spares.values()].map((db) => db.close())]),
  };
}
