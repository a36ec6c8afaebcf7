import { changeOnly, pageOf } from './replies.js';

export const createOpsRideController = ({ feedback, rideSearch }) => ({
  list: pageOf('rides', rideSearch.list),
  listFeedback: pageOf('feedback', feedback.list),
  markFeedback: changeOnly(feedback.setHandled),

  async show(req, res) {
    res.json(await rideSearch.read(req.user, req.input.id));
  },
});
