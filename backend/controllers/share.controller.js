import { publicOriginOf } from './publicOrigin.js';

export const createShareController = ({ shares }) => ({
  async start(req, res) {
    const token = await shares.start(req.user, req.input.id);
    res.json({ url: `${publicOriginOf(req)}/share/${token}` });
  },

  async stop(req, res) {
    await shares.stop(req.user, req.input.id);
    res.sendStatus(204);
  },

  async follow(req, res) {
    res.json({ trip: await shares.follow(req.params.token) });
  },
});
