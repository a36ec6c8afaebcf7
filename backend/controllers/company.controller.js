import { pageOf, recordReplies } from './replies.js';

export function createCompanyController({ companySettings, opsLog, drivers, vehicles, staff }) {
  const { show, changeAndShow } = recordReplies('settings', companySettings.read);
  const choicesOf = {
    drivers: drivers.choices,
    vehicles: vehicles.choices,
    accounts: staff.opsChoices,
  };

  return {
    showSettings: show,
    updateSettings: changeAndShow(companySettings.update),
    listChanges: pageOf('entries', opsLog.list),

    async listChoices(req, res) {
      res.json({ choices: await choicesOf[req.input.kind]() });
    },
  };
}
