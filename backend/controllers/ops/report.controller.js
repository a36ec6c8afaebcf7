import { pipeline } from 'node:stream/promises';
import { dayCloseCsv } from '../../views/ops/dayCloseCsv.view.js';
import { pageOf } from './replies.js';

export const createReportController = ({ alerts, dayClose, figures, live }) => ({
  listTakings: pageOf('takings', dayClose.takings),
  listEntries: pageOf('entries', dayClose.entries),

  async showFleet(req, res) {
    res.json(await live.snapshot());
  },

  async listAlerts(req, res) {
    res.json({ alerts: await alerts.list() });
  },

  async showDay(req, res) {
    res.json(await figures.ofDay(req.input.day));
  },

  async showPickupTimes(req, res) {
    res.json(await figures.pickupTimes());
  },

  async exportEntries(req, res) {
    const { from, to, entries } = dayClose.allEntries(req.input);
    res.attachment(`tyari-takings-${from === to ? from : `${from}-to-${to}`}.csv`);
    await pipeline(entries, ...dayCloseCsv(), res);
  },
});
