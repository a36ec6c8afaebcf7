export const createBookingController = ({ bookings, quotes, rideReader, roads }) => ({
  async showNearestCar(req, res) {
    res.json({ pickupSeconds: await roads.pickupSeconds(req.input) });
  },

  async quote(req, res) {
    res.json({ quote: await quotes.create(req.user.id, req.input) });
  },

  async book(req, res) {
    const rideId = await bookings.book(req.user, req.input);
    res.json({ ride: await rideReader.read(req.user, rideId) });
  },
});
