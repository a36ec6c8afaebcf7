import { save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';

const setOutOfService = (id, outOfService) =>
  http.put(`/ops/vehicles/${id}/service`, { outOfService });

export const takeOutOfServiceForm = ({ id, plate }) => ({
  title: t('vehicles.takeOut.title', { plate }),
  description: t('vehicles.takeOut.description'),
  submitLabel: t('vehicles.takeOut.action'),
  isDanger: true,
  onSubmit: () => save(setOutOfService(id, true), t('vehicles.takeOut.done')),
});

export const keepOutOfService = ({ id }) =>
  saveAtOnce(setOutOfService(id, true), t('vehicles.takeOut.done'));

export const putBackInService = ({ id }) =>
  saveAtOnce(setOutOfService(id, false), t('vehicles.putBack.done'));
