import { OPS_MAX_LENGTH, RECORD_HELD_DAYS } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { CODE_FIELD, MOBILE_NUMBER_FIELD, requiredText } from '../../utils/rules.js';

/** `action` is `block` or `unblock`. */
export const blockForm = ({ id }, action) => ({
  title: t(`riders.${action}.title`),
  description: t(`riders.${action}.description`),
  fields: [
    {
      name: 'reason',
      label: t('riders.reason'),
      type: 'textarea',
      hint: t('riders.reasonHint'),
      rule: requiredText(OPS_MAX_LENGTH.note, t('riders.reasonMissing')),
    },
  ],
  submitLabel: t(`riders.${action}.action`),
  isDanger: action === 'block',
  onSubmit: (values) =>
    save(http.post(`/ops/riders/${id}/${action}`, values), t(`riders.${action}.done`)),
});

const codeForm = (id, phone) => ({
  title: t('riders.number.title'),
  description: t('riders.number.askCode', { phone: formatPhone(phone) }),
  fields: [CODE_FIELD],
  questions: {
    phone_is_rider: {
      consequence: t('riders.number.replaces'),
      accept: t('riders.number.replace'),
      decline: t('common.cancel'),
      adds: { replaceAccount: true },
    },
  },
  submitLabel: t('riders.number.action'),
  onSubmit: (values) =>
    save(http.put(`/ops/riders/${id}/phone`, { ...values, phone }), t('riders.number.done')),
});

async function sendCode(id, typed) {
  const { phone } = await http.post(`/ops/riders/${id}/phone/code`, typed).catch((error) => {
    if (error.code === 'resend_too_soon') return typed;
    throw error;
  });
  return { nextForm: codeForm(id, phone) };
}

export const numberForm = ({ id }) => ({
  title: t('riders.number.title'),
  description: t('riders.number.description'),
  fields: [
    {
      ...MOBILE_NUMBER_FIELD,
      label: t('riders.number.label'),
      refusals: [...MOBILE_NUMBER_FIELD.refusals, 'same_number'],
    },
  ],
  submitLabel: t('signIn.send'),
  onSubmit: (typed) => sendCode(id, typed),
});

export const closeAccountForm = ({ id }) => ({
  title: t('riders.close.title'),
  description: t('riders.close.description', { days: RECORD_HELD_DAYS }),
  submitLabel: t('riders.close.action'),
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/riders/${id}/erase`), t('riders.close.done')),
});
