export const createStatusController = ({ areas, companySettings, health }) => ({
  async showHealth(req, res) {
    const parts = await health.check();
    res.status(Object.values(parts).every(Boolean) ? 200 : 503).json(parts);
  },

  async showService(req, res) {
    const { dispatchPhone } = await companySettings.current();
    res.json({ areas: await areas.active(), dispatchPhone });
  },
});
