import { userView } from '../views/user.view.js';
import { changeOnly, pageOf } from './replies.js';

export const createStaffController = ({ staff }) => ({
  list: pageOf('accounts', staff.listOps),
  setAccess: changeOnly(staff.setAccess),
  deactivate: changeOnly((actor, { id }) => staff.setOpsActive(actor, id, false)),
  reactivate: changeOnly((actor, { id }) => staff.setOpsActive(actor, id, true)),

  async create(req, res) {
    res.json({ user: userView(await staff.addOps(req.user, req.input)) });
  },
});
