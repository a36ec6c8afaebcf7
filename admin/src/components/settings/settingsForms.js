import { ETA_SCALE, MAX_LENGTH, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { number } from 'yup';
import { save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import {
  MOBILE_NUMBER_FIELD,
  optionalText,
  requiredText,
  riderNumberChoice,
} from '../../utils/rules.js';

const SAVES_SETTINGS = {
  submitLabel: 'Save',
  onSubmit: (values) => save(http.patch('/ops/settings', values), 'Settings saved.'),
};

export const dispatchPhoneForm = ({ dispatchPhone }) => ({
  title: 'Dispatch phone',
  fields: [
    {
      name: 'dispatchPhone',
      label: 'Number',
      type: 'tel',
      hint: 'A landline will do.',
      rule: optionalText(MAX_LENGTH.phone),
    },
  ],
  values: { dispatchPhone: formatPhone(dispatchPhone) },
  ...SAVES_SETTINGS,
});

export const COMPANY_FIELDS = [
  {
    name: 'companyName',
    label: 'Company name',
    rule: requiredText(OPS_MAX_LENGTH.companyName, "Enter the company's name."),
  },
  { name: 'companyAddress', label: 'Address', rule: optionalText(OPS_MAX_LENGTH.companyAddress) },
  {
    name: 'companyTaxNumber',
    label: 'Tax number',
    rule: optionalText(OPS_MAX_LENGTH.companyTaxNumber),
  },
];

export const companyForm = (settings) => ({
  title: 'Company details',
  fields: COMPANY_FIELDS,
  values: settings,
  ...SAVES_SETTINGS,
});

const SCALE_RANGE = `Enter a number from ${ETA_SCALE.least} to ${ETA_SCALE.most}.`;

export const etaScaleForm = ({ etaScale, suggestedScale }) => ({
  title: 'ETA scale',
  description:
    'Every driving time that riders see is multiplied by this. At 1.2, a drive of 5 minutes shows as 6. Fares do not change.',
  fields: [
    {
      name: 'etaScale',
      label: 'Scale',
      inputMode: 'decimal',
      hint: suggestedScale ? `Recent pickups fit ${suggestedScale}.` : SCALE_RANGE,
      rule: number()
        .transform((_, typed) => Number(String(typed).replace(',', '.')))
        .typeError(SCALE_RANGE)
        .min(ETA_SCALE.least, SCALE_RANGE)
        .max(ETA_SCALE.most, SCALE_RANGE),
    },
  ],
  values: { etaScale: String(etaScale) },
  ...SAVES_SETTINGS,
});

export const newAccountForm = () => ({
  title: 'Add an ops account',
  description: 'This person can see and change everything here.',
  fields: [
    {
      name: 'firstName',
      label: 'Name',
      half: true,
      rule: requiredText(MAX_LENGTH.firstName, 'Enter a name.'),
    },
    { ...MOBILE_NUMBER_FIELD, half: true },
  ],
  choices: riderNumberChoice('an ops account'),
  submitLabel: 'Add account',
  onSubmit: (values) => save(http.post('/ops/accounts', values), 'Account added.'),
});

export const deactivateAccountForm = ({ id, firstName }) => ({
  title: `Deactivate ${firstName}?`,
  description: 'They are signed out at once. Their past changes stay in the log.',
  submitLabel: 'Deactivate',
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/accounts/${id}/deactivate`), 'Account deactivated.'),
});

export const reactivateAccount = ({ id }) =>
  saveAtOnce(http.post(`/ops/accounts/${id}/reactivate`), 'Account reactivated.');
