import { wallClockAt } from '@tyari/common/cityTime.js';
import { HOUR } from '@tyari/common/limits.js';
import { format } from 'date-fns/format';

const clockIn = (hours) => format(wallClockAt(Date.now() + hours * HOUR), 'HH:mm');

/** Gives every driver daily hours that run for ten more, so that rides can be booked ahead. */
export const rosterEveryDriver = (database) =>
  database.query('UPDATE drivers SET hours = $1', [
    { start: clockIn(-1), end: clockIn(10), days: [1, 2, 3, 4, 5, 6, 7] },
  ]);
