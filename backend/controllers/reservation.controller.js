import { publicOriginOf } from './publicOrigin.js';

export function createReservationController({ reservations, reservationWatch }) {
  const show = async (req, res, id) =>
    res.json({ reservation: await reservations.read(req.user, id) });

  const changeAndShow = (change) => async (req, res) => {
    await change(req.user, req.input);
    await show(req, res, req.input.id);
  };

  return {
    async reserve(req, res) {
      const linkOrigin = req.user.role === 'ops' ? publicOriginOf(req) : null;
      await show(req, res, await reservations.reserve(req.user, { ...req.input, linkOrigin }));
    },

    async listOwn(req, res) {
      res.json({ reservations: await reservations.listOf(req.user) });
    },

    async listToCome(req, res) {
      res.json({ reservations: await reservationWatch.list() });
    },

    move: changeAndShow(reservations.move),
    cancel: changeAndShow(reservations.cancel),
  };
}
