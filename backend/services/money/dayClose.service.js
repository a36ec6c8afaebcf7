import { eachDay, reportPeriod, spanOf } from '../../utils/dayRange.js';

export function createDayCloseService({ db, clock, documents }) {
  const periodOf = (range) => reportPeriod(range, clock.now());

  async function takings({ cursor, ...range }) {
    const { days, span } = periodOf(range);
    const [totals, page] = await Promise.all([
      db.dayClose.readMoneyTotals(span, clock.now()),
      db.dayClose.readTakingsPage({ ...span, cursor }),
    ]);
    return { ...days, totals, ...page };
  }

  const entries = (filters) => db.dayClose.readEntryPage({ ...filters, ...periodOf(filters).span });

  /** A day at a time, so that no one reply is large. */
  async function readEntriesByDay(range) {
    const days = [];
    for (const day of eachDay(range)) {
      days.push(await db.dayClose.readEntriesAsJson(spanOf({ from: day, to: day })));
    }
    return days;
  }

  /** Every entry of a range, as the `file` that the documents worker makes under the name `kind`. */
  async function exportEntries(user, range, { kind, language }) {
    const { days } = periodOf(range);
    const load = async () => ({ days: await readEntriesByDay(days), language });
    return { ...days, file: await documents.render({ asker: user.id, kind, load }) };
  }

  return { takings, entries, exportEntries };
}
