import { clearOpsCookie, setOpsCookie } from '../middlewares/opsCookie.js';
import { userView } from '../views/user.view.js';

export const createAuthController = ({ auth, sessions }) => ({
  async sendCode(req, res) {
    res.json(await auth.sendCode({ ...req.input, address: req.address }));
  },

  async verify(req, res) {
    const { token, user } = await auth.signIn(req.input);
    res.json({ token, user: userView(user) });
  },

  async verifyOps(req, res) {
    const { token, user } = await auth.signInToAdmin(req.input);
    setOpsCookie(res, token).json({ user: userView(user) });
  },

  async signOut(req, res) {
    await sessions.signOut(req.user);
    if (!req.headers.authorization) clearOpsCookie(res);
    res.sendStatus(204);
  },
});
