import { changeRide, commandOf } from './replies.js';

export const createRideController = ({ assignments, rideReader, rideSteps }) => ({
  advance: changeRide(rideReader, rideSteps.advance),
  cancel: changeRide(rideReader, rideSteps.cancel),
  editNote: changeRide(rideReader, rideSteps.editNote),

  async decline(req, res) {
    await assignments.decline(commandOf(req));
    res.sendStatus(204);
  },

  async list(req, res) {
    res.json(await rideReader.history(req.user, req.input.cursor));
  },

  async show(req, res) {
    res.json({ ride: await rideReader.read(req.user, req.input.id) });
  },

  async showCurrent(req, res) {
    const [ride, chargeQuestionRide] = await Promise.all([
      rideReader.current(req.user),
      rideReader.withOpenChargeQuestion(req.user),
    ]);
    res.json({ ride, chargeQuestionRide });
  },
});
