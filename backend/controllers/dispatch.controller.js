import { deskOf } from './publicOrigin.js';
import { changeOnly, changeRide, commandOf } from './replies.js';

export const createDispatchController = ({
  carReplacements,
  rebookings,
  rideReader,
  separations,
}) => ({
  sendCar: changeRide(rideReader, carReplacements.sendCar),
  setKeptApart: changeOnly(separations.set),

  async listCars(req, res) {
    res.json(await carReplacements.listCars(commandOf(req)));
  },

  async bookAgain(req, res) {
    const rideId = await rebookings.bookAgain(commandOf(req), deskOf(req));
    res.json({ ride: await rideReader.read(req.user, rideId) });
  },
});
