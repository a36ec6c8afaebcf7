import { CAR_PROBLEM_REASON } from '@tyari/common/rideStates.js';
import { lostRideView } from '../views/ride.view.js';
import { changeRide, commandOf } from './replies.js';

export const createRideController = ({ assignments, carReplacements, rideReader, rideSteps }) => ({
  advance: changeRide(rideReader, rideSteps.advance),
  cancel: changeRide(rideReader, rideSteps.cancel),
  editNote: changeRide(rideReader, rideSteps.editNote),

  /** A driver's cancellation for a car problem does not end the ride. Any other goes on to `cancel`. */
  async reportCarProblem(req, res, next) {
    if (req.user.role !== 'driver' || req.input.reason !== CAR_PROBLEM_REASON) return next();
    res.json({ ride: lostRideView(await carReplacements.reportProblem(commandOf(req))) });
  },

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
