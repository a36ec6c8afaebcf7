import { changeOnly } from './replies.js';

export function createShiftController({ driverPhones, rideReader, shifts }) {
  async function show(req, res) {
    res.json({ shift: await driverPhones.readShift(req.user) });
  }

  return {
    show,
    describePhone: changeOnly(driverPhones.describe),

    async startOrEnd(req, res) {
      if (req.input.onShift) await driverPhones.startShift(req.user, req.input);
      else await shifts.endOwn(req.user.id, req.input);
      await show(req, res);
    },

    async update(req, res) {
      await shifts.update(req.user.id, req.input);
      await show(req, res);
    },

    async recordFix(req, res) {
      res.json(await driverPhones.recordFix(req.user, req.input));
    },

    async showToday(req, res) {
      res.json(await rideReader.drivenToday(req.user.id));
    },
  };
}
