import { downloadLanguageOf } from '../utils/translate.js';
import { dayFiguresView } from '../views/figures.view.js';

export const createReportController = ({ alerts, figures, live, months, weeks }) => ({
  async showFleet(req, res) {
    res.json(await live.snapshot());
  },

  async listAlerts(req, res) {
    res.json({ alerts: await alerts.list() });
  },

  async showDay(req, res) {
    res.json(dayFiguresView(await figures.ofDay(req.input.day), req.user));
  },

  async showWeek(req, res) {
    res.json(await weeks.read(req.input));
  },

  async showMonth(req, res) {
    res.json(await months.read(req.input));
  },

  async exportMonth(req, res) {
    const language = downloadLanguageOf(req, req.user);
    const { month, file } = await months.workbook(req.user, req.input, language);
    res.attachment(`tyari-month-${month}.xlsx`).send(file);
  },

  async showPickupTimes(req, res) {
    res.json(await figures.pickupTimes());
  },
});
