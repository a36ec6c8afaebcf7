import { userView } from '../../views/user.view.js';
import { changeOnly, pageOf } from './replies.js';

export function createOfficeController({ deletions, office, staff }) {
  async function showSettings(req, res) {
    res.json({ settings: await office.readSettings() });
  }

  return {
    showSettings,
    listAccounts: pageOf('accounts', staff.listOps),
    deactivateAccount: changeOnly((actor, { id }) => staff.setOpsActive(actor, id, false)),
    reactivateAccount: changeOnly((actor, { id }) => staff.setOpsActive(actor, id, true)),
    listDeletions: pageOf('deletions', deletions.list),
    releaseDriver: changeOnly(deletions.releaseDriver),
    listChanges: pageOf('entries', office.readLog),

    async updateSettings(req, res) {
      await office.updateSettings(req.user, req.input);
      await showSettings(req, res);
    },

    async addAccount(req, res) {
      res.json({ user: userView(await staff.addOps(req.user, req.input)) });
    },

    async listChoices(req, res) {
      res.json({ choices: await office.readChoices(req.input.kind) });
    },
  };
}
