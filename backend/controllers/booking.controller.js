export const createBookingController = ({ bookings, quotes, rideReader, pickupTimes }) => ({
  async showNearestCar(req, res) {
    res.json({ pickupSeconds: await pickupTimes.estimate(req.user.id, req.input) });
  },

  async quote(req, res) {
    res.json({ quote: await quotes.create(req.user.id, req.input) });
  },

  async book(req, res) {
    const rideId = await bookings.book(req.user, req.input);
    res.json({ ride: await rideReader.read(req.user, rideId) });
  },
});
