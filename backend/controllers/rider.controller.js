import { addressOf } from '../middlewares/limit.middleware.js';
import { userView } from '../views/user.view.js';
import { recordReplies } from './replies.js';

export function createRiderController({ numberChanges, riders }) {
  const { show, changeAndShow } = recordReplies('rider', riders.read);

  return {
    show,
    addNote: changeAndShow(riders.addNote),
    block: changeAndShow(riders.block),
    unblock: changeAndShow(riders.unblock),
    requestDeletion: changeAndShow(riders.requestDeletion),
    changeNumber: changeAndShow(numberChanges.confirm),

    async find(req, res) {
      res.json({ riders: await riders.findByPhone(req.input) });
    },

    async sendCode(req, res) {
      res.json(await numberChanges.sendCode(req.user, { ...req.input, address: addressOf(req) }));
    },

    async changeOwnNumber(req, res) {
      const phone = await numberChanges.confirm(req.user, req.input);
      res.json({ user: userView({ ...req.user, phone }) });
    },
  };
}
