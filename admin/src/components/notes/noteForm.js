import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { requiredText } from '../../utils/rules.js';

export const NOTE_BOX = { label: t('notes.label'), type: 'textarea' };

export const noteForm = (path) => ({
  title: t('notes.add.title'),
  description: t('notes.subtitle'),
  fields: [
    { ...NOTE_BOX, name: 'text', rule: requiredText(OPS_MAX_LENGTH.note, t('notes.missing')) },
  ],
  submitLabel: t('notes.add.action'),
  onSubmit: (values) => save(http.post(path, values), t('notes.add.done')),
});
