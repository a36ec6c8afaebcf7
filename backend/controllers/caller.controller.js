import { deskOf } from './publicOrigin.js';

export const createCallerController = ({ bookings, callers, rideReader }) => ({
  async lookUp(req, res) {
    res.json({ caller: await callers.lookUp(req.input.phone) });
  },

  async quote(req, res) {
    res.json({ quote: await callers.quote(req.input) });
  },

  async book(req, res) {
    const rideId = await bookings.bookForCaller(deskOf(req), req.input);
    res.json({ ride: await rideReader.read(req.user, rideId) });
  },
});
