export function createShiftController({ rideReader, shifts, tracking }) {
  async function show(req, res) {
    res.json({ shift: await shifts.read(req.user.id) });
  }

  return {
    show,

    async startOrEnd(req, res) {
      if (req.input.onShift) await shifts.start(req.user.id, req.input);
      else await shifts.end(req.user.id, { by: 'driver' });
      await show(req, res);
    },

    async update(req, res) {
      await shifts.update(req.user.id, req.input);
      await show(req, res);
    },

    async recordFix(req, res) {
      res.json(await tracking.recordFix(req.user.id, req.input));
    },

    async showToday(req, res) {
      res.json(await rideReader.drivenToday(req.user.id));
    },
  };
}
