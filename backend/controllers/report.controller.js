import { dayFiguresView } from '../views/figures.view.js';

export const createReportController = ({ alerts, figures, live }) => ({
  async showFleet(req, res) {
    res.json(await live.snapshot());
  },

  async listAlerts(req, res) {
    res.json({ alerts: await alerts.list() });
  },

  async showDay(req, res) {
    res.json(dayFiguresView(await figures.ofDay(req.input.day), req.user));
  },

  async showPickupTimes(req, res) {
    res.json(await figures.pickupTimes());
  },
});
