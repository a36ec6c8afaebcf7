import { pipeline } from 'node:stream/promises';
import { dayCloseCsv } from '../views/dayCloseCsv.view.js';
import { pageOf } from './replies.js';

export const createDayCloseController = ({ dayClose }) => ({
  listTakings: pageOf('takings', dayClose.takings),
  listEntries: pageOf('entries', dayClose.entries),

  async exportEntries(req, res) {
    const { from, to, entries } = dayClose.allEntries(req.input);
    res.attachment(`tyari-takings-${from === to ? from : `${from}-to-${to}`}.csv`);
    await pipeline(entries, ...dayCloseCsv(), res);
  },
});
