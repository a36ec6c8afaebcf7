export const createReportController = ({ alerts, figures, live }) => ({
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
});
