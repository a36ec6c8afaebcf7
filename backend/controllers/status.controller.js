export const createStatusController = ({ health, operation }) => ({
  async showHealth(req, res) {
    const parts = await health.check();
    res.status(Object.values(parts).every(Boolean) ? 200 : 503).json(parts);
  },

  async showService(req, res) {
    const { areas, dispatchPhone } = await operation.current();
    res.json({ areas, dispatchPhone });
  },
});
