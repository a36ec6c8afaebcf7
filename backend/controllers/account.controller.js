import { userView } from '../views/user.view.js';
import { changeOnly, pageOf } from './replies.js';

export const createAccountController = ({ accounts, deletions, pushes }) => ({
  listDeletions: pageOf('deletions', deletions.list),
  release: changeOnly(deletions.release),
  requestDeletion: changeOnly(accounts.requestDeletion),
  registerDevice: changeOnly(pushes.registerDevice),

  show(req, res) {
    res.json({ user: userView(req.user) });
  },

  async update(req, res) {
    res.json({ user: userView(await accounts.update(req.user, req.input)) });
  },
});
