import {
  clearOpsCookie,
  readDeviceCookie,
  setDeviceCookie,
  setOpsCookie,
} from '../middlewares/opsCookie.js';
import { userView } from '../views/user.view.js';

// The app sends its device's key in the body, and the admin's browser in a cookie.
const withDeviceKey = (req) => ({ deviceKey: readDeviceCookie(req), ...req.input });

export const createAuthController = ({ auth, sessions }) => ({
  async sendCode(req, res) {
    res.json(await auth.sendCode({ ...withDeviceKey(req), address: req.address }));
  },

  async verify(req, res) {
    const { token, user, deviceKey } = await auth.signIn(withDeviceKey(req));
    res.json({ token, user: userView(user), deviceKey });
  },

  async verifyOps(req, res) {
    const { token, user, deviceKey } = await auth.signInToAdmin(withDeviceKey(req));
    setOpsCookie(res, token);
    setDeviceCookie(res, deviceKey).json({ user: userView(user) });
  },

  async signOut(req, res) {
    await sessions.signOut(req.user);
    if (!req.headers.authorization) clearOpsCookie(res);
    res.sendStatus(204);
  },
});
