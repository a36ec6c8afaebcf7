import { ACCESS_LEVELS, DEFAULT_ACCESS } from '@tyari/common/access.js';
import { ETA_SCALE, MAX_LENGTH, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { number, string } from 'yup';
import { postOnce, save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatNumber } from '../../utils/format.js';
import {
  MOBILE_NUMBER_FIELD,
  optionalText,
  requiredText,
  riderNumberQuestion,
} from '../../utils/rules.js';

const SAVES_SETTINGS = {
  submitLabel: t('common.save'),
  onSubmit: (_, { changes }) => save(http.patch('/ops/settings', changes), t('settings.saved')),
};

export const dispatchPhoneForm = ({ dispatchPhone }) => ({
  title: t('settings.dispatch.title'),
  fields: [
    {
      name: 'dispatchPhone',
      label: t('settings.dispatch.number'),
      type: 'tel',
      hint: t('settings.dispatch.numberHint'),
      rule: optionalText(MAX_LENGTH.phone),
    },
  ],
  values: { dispatchPhone: formatPhone(dispatchPhone) },
  ...SAVES_SETTINGS,
});

export const COMPANY_FIELDS = [
  {
    name: 'companyName',
    label: t('settings.company.name'),
    rule: requiredText(OPS_MAX_LENGTH.companyName, t('settings.company.nameMissing')),
  },
  {
    name: 'companyAddress',
    label: t('settings.company.address'),
    rule: optionalText(OPS_MAX_LENGTH.companyAddress),
  },
  {
    name: 'companyTaxNumber',
    label: t('settings.company.taxNumber'),
    rule: optionalText(OPS_MAX_LENGTH.companyTaxNumber),
  },
];

export const companyForm = (settings) => ({
  title: t('settings.company.title'),
  fields: COMPANY_FIELDS,
  values: settings,
  ...SAVES_SETTINGS,
});

const SCALE_RANGE = t('settings.scale.range', ETA_SCALE);

export const etaScaleForm = ({ etaScale, suggestedScale, learning }) => ({
  title: t('settings.scale.title'),
  description: t('settings.scale.description'),
  fields: [
    {
      name: 'etaScale',
      label: t('settings.scale.label'),
      inputMode: 'decimal',
      hint:
        suggestedScale && !learning.isInUse
          ? t('settings.scale.suggested', { scale: suggestedScale })
          : SCALE_RANGE,
      rule: number()
        .transform((_, typed) => Number(String(typed).replace(',', '.')))
        .typeError(SCALE_RANGE)
        .min(ETA_SCALE.least, SCALE_RANGE)
        .max(ETA_SCALE.most, SCALE_RANGE),
    },
  ],
  values: { etaScale: formatNumber(etaScale) },
  ...SAVES_SETTINGS,
});

const ACCESS_FIELD = {
  name: 'access',
  label: t('access.label'),
  hint: t('access.hint'),
  options: ACCESS_LEVELS.map((value) => ({ value, label: t(`access.level.${value}`) })),
  rule: string().required(),
};

export const newAccountForm = () => ({
  title: t('accounts.add.title'),
  description: t('accounts.add.description'),
  fields: [
    {
      name: 'firstName',
      label: t('common.name'),
      half: true,
      rule: requiredText(MAX_LENGTH.firstName, t('accounts.add.nameMissing')),
    },
    { ...MOBILE_NUMBER_FIELD, half: true },
    ACCESS_FIELD,
  ],
  values: { access: DEFAULT_ACCESS },
  questions: riderNumberQuestion(t('accounts.add.convertRider')),
  submitLabel: t('accounts.add.action'),
  onSubmit: (values, sending) =>
    save(postOnce('/ops/accounts', values, sending), t('accounts.add.done')),
});

export const accessForm = ({ id, firstName, access }) => ({
  title: t('access.change.title', { name: firstName }),
  description: t('access.change.description'),
  fields: [{ ...ACCESS_FIELD, refusals: ['last_manager'] }],
  values: { access },
  submitLabel: t('common.save'),
  onSubmit: (values) => save(http.patch(`/ops/accounts/${id}`, values), t('access.change.done')),
});

export const deactivateAccountForm = ({ id, firstName }) => ({
  title: t('common.deactivateNamed', { name: firstName }),
  description: t('accounts.deactivate.description'),
  submitLabel: t('common.deactivate'),
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/accounts/${id}/deactivate`), t('accounts.deactivate.done')),
});

export const reactivateAccount = ({ id }) =>
  saveAtOnce(http.post(`/ops/accounts/${id}/reactivate`), t('accounts.reactivated'));
