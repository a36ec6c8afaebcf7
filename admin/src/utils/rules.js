import { parseAmount } from '@tyari/common/ledger.js';
import { LARGEST_UPLOAD_MB, MAX_LENGTH, SIGN_IN_CODE } from '@tyari/common/limits.js';
import { mixed, string } from 'yup';
import { t } from '../services/i18n.js';
import { parseDay, parseTime } from './parse.js';

const text = (most) => string().trim().max(most, t('form.tooLong', { most }));

export const blankAsNull = (rule) => rule.transform((value) => value || null).nullable();
export const requiredText = (most, missing) => text(most).required(missing);
export const optionalText = (most) => blankAsNull(text(most));

/** Text that `parse` can read becomes what it gives. Any other, unless blank, is `invalid`. */
const readable = (parse, invalid) =>
  string()
    .trim()
    .transform((typed) => parse(typed) ?? typed)
    .test('readable', invalid, (value) => !value || parse(value) !== null);

export const typedDay = () => readable(parseDay, t('form.date.invalid'));
export const typedTime = () => readable(parseTime, t('form.time.invalid'));

const NOT_AN_AMOUNT = t('errors.invalid_input_not_an_amount');
export const typedAmount = () => readable(parseAmount, NOT_AN_AMOUNT).required(NOT_AN_AMOUNT);

export const upload = (missing) =>
  mixed()
    .transform((files) => files?.[0])
    .required(missing)
    .test(
      'size',
      t('form.fileTooLarge', { most: LARGEST_UPLOAD_MB }),
      (file) => !file || file.size <= LARGEST_UPLOAD_MB * 2 ** 20,
    );

/** The number that someone signs in with. The server judges it, in whatever way it was typed. */
export const MOBILE_NUMBER_FIELD = {
  name: 'phone',
  label: t('form.mobile.label'),
  type: 'tel',
  rule: requiredText(MAX_LENGTH.phone, t('form.mobile.missing')),
  refusals: ['invalid_phone', 'not_a_mobile', 'phone_taken', 'phone_deactivated', 'rider_on_ride'],
};

export const CODE_FIELD = {
  name: 'code',
  label: t('signIn.code'),
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  rule: string()
    .transform((typed) => typed.replace(/\D/g, ''))
    .length(SIGN_IN_CODE.digits, t('signIn.codeIncomplete', { digits: SIGN_IN_CODE.digits })),
  refusals: ['wrong_code'],
};

/** The question that a form asks when its number already belongs to a rider. */
export const riderNumberQuestion = (accept) => ({
  phone_is_rider: {
    field: 'phone',
    consequence: t('form.mobile.convertRider'),
    accept,
    decline: t('form.mobile.useAnother'),
    adds: { convertRider: true },
  },
});
