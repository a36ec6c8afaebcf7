export const createRideSearchController = ({ rideSearch }) => ({
  async list(req, res) {
    res.json(await rideSearch.list(req.user, req.input));
  },

  async show(req, res) {
    res.json(await rideSearch.read(req.user, req.input.id));
  },
});
