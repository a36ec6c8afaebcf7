import { localDay } from '@tyari/common/cityTime.js';
import { LONGEST_REPORT_DAYS } from '@tyari/common/limits.js';
import { eachDay, spanOf } from '../../utils/dayRange.js';

export function createDayCloseService({ db, clock }) {
  /** One date alone means that day, and none means today. */
  function periodOf({ from, to = from ?? localDay(clock.now()) }) {
    const days = { from: from ?? to, to };
    return { days, span: spanOf(days, LONGEST_REPORT_DAYS) };
  }

  async function takings({ cursor, ...range }) {
    const { days, span } = periodOf(range);
    const [totals, page] = await Promise.all([
      db.dayClose.readMoneyTotals(span),
      db.dayClose.pageOfTakings({ ...span, cursor }),
    ]);
    return { ...days, totals, ...page };
  }

  const entries = (filters) => db.dayClose.pageOfEntries({ ...filters, ...periodOf(filters).span });

  async function* entriesByDay(days) {
    for (const day of eachDay(days))
      yield* await db.dayClose.readEntries(spanOf({ from: day, to: day }));
  }

  /** Every entry of a range, read a day at a time so that a long one never sits in memory. */
  function allEntries(range) {
    const { days } = periodOf(range);
    return { ...days, entries: entriesByDay(days) };
  }

  return { takings, entries, allEntries };
}
