import { deskOf } from './publicOrigin.js';

export const createCallerController = ({ bookings, callers, quotes, rideReader }) => ({
  async lookUp(req, res) {
    res.json({ caller: await callers.lookUp(req.input.phone) });
  },

  async quote(req, res) {
    res.json({ quote: await quotes.create(await callers.findOrAdd(req.input), req.input) });
  },

  async book(req, res) {
    const rideId = await bookings.bookForCaller(deskOf(req), req.input);
    res.json({ ride: await rideReader.read(req.user, rideId) });
  },
});
