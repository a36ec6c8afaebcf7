export function createDriverController({ rides, shifts, tracking }) {
  async function showShift(req, res) {
    res.json({ shift: await shifts.read(req.user.id) });
  }

  return {
    showShift,

    async switchShift(req, res) {
      if (req.input.onShift) await shifts.start(req.user.id, req.input);
      else await shifts.end(req.user.id, { by: 'driver' });
      await showShift(req, res);
    },

    async updateShift(req, res) {
      await shifts.update(req.user.id, req.input);
      await showShift(req, res);
    },

    async recordFix(req, res) {
      res.json(await tracking.recordFix(req.user.id, req.input));
    },

    async showToday(req, res) {
      res.json(await rides.drivenToday(req.user.id));
    },
  };
}
