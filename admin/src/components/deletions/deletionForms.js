import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';

export const eraseRecordForm = ({ userId, name, role }) => ({
  title: t('drivers.erase.title', { name: name ?? t('common.rider') }),
  description: t(`deletions.erases.${role}`),
  submitLabel: t('drivers.erase.action'),
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/deletions/${userId}/release`), t('drivers.erase.done')),
});
