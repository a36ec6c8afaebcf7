import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { optionalText, requiredText } from '../../utils/rules.js';

const NOTE_BOX = { label: t('notes.label'), type: 'textarea' };

export const markFeedback = (rideId, values) =>
  save(
    http.patch(`/ops/feedback/${rideId}`, values),
    values.handled ? t('feedback.markedHandled') : t('feedback.reopened'),
  );

export const handleFeedbackForm = (rideId) => ({
  title: t('feedback.handle.title'),
  fields: [
    {
      ...NOTE_BOX,
      name: 'note',
      hint: t('feedback.handle.noteHint'),
      rule: optionalText(OPS_MAX_LENGTH.note),
    },
  ],
  submitLabel: t('feedback.markHandled'),
  onSubmit: ({ note }) => markFeedback(rideId, { handled: true, note }),
});

export const noteForm = (path) => ({
  title: t('notes.add.title'),
  description: t('notes.subtitle'),
  fields: [
    { ...NOTE_BOX, name: 'text', rule: requiredText(OPS_MAX_LENGTH.note, t('notes.missing')) },
  ],
  submitLabel: t('notes.add.action'),
  onSubmit: (values) => save(http.post(path, values), t('notes.add.done')),
});
