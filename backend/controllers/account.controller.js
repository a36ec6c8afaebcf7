import { userView } from '../views/user.view.js';

export const createAccountController = ({ accounts, pushes }) => ({
  show(req, res) {
    res.json({ user: userView(req.user) });
  },

  async update(req, res) {
    res.json({ user: userView(await accounts.update(req.user, req.input)) });
  },

  async requestDeletion(req, res) {
    await accounts.requestDeletion(req.user);
    res.sendStatus(204);
  },

  async registerDevice(req, res) {
    await pushes.registerDevice(req.user, req.input);
    res.sendStatus(204);
  },

  async showPhoto(req, res) {
    const jpeg = await accounts.readPhoto(req.input.id);
    res.set({
      'Cache-Control': 'private, max-age=86400, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    res.type('jpeg').send(jpeg);
  },
});
