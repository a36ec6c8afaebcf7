import { pageOf } from './replies.js';

export const createRideSearchController = ({ rideSearch }) => ({
  list: pageOf('rides', rideSearch.list),

  async show(req, res) {
    res.json(await rideSearch.read(req.user, req.input.id));
  },
});
