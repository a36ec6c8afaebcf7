import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { requiredText } from '../../utils/rules.js';

export const takeAlarm = ({ id }) => saveAtOnce(http.post(`/ops/alarms/${id}/take`));

export const closeAlarmForm = ({ id, kind }) => ({
  title: t(`alarms.close.title.${kind}`),
  fields: [
    {
      name: 'note',
      type: 'textarea',
      label: t('alarms.close.note'),
      rule: requiredText(OPS_MAX_LENGTH.note, t('notes.missing')),
    },
  ],
  submitLabel: t('alarms.close.submit'),
  onSubmit: (values) => save(http.post(`/ops/alarms/${id}/close`, values), t('alarms.close.done')),
});
