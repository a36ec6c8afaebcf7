import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { optionalText } from '../../utils/rules.js';
import { NOTE_BOX } from '../notes/noteForm.js';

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
