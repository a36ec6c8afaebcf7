import { pageOf } from './replies.js';

export const createDayCloseController = ({ dayClose }) => ({
  listTakings: pageOf('takings', dayClose.takings),
  listEntries: pageOf('entries', dayClose.entries),

  async exportEntries({ user, input }, res) {
    const { from, to, file } = await dayClose.exportEntries(user, input, { kind: 'dayCloseCsv' });
    res.attachment(`tyari-takings-${from === to ? from : `${from}-to-${to}`}.csv`).send(file);
  },
});
