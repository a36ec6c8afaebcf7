import { LARGEST_UPLOAD_MB, MAX_LENGTH } from '@tyari/common/limits.js';
import { mixed, string } from 'yup';

const text = (most) => string().trim().max(most, `Use at most ${most} characters.`);

export const blankAsNull = (rule) => rule.transform((value) => value || null).nullable();
export const requiredText = (most, missing) => text(most).required(missing);
export const optionalText = (most) => blankAsNull(text(most));

export const upload = (missing) =>
  mixed()
    .transform((files) => files?.[0])
    .required(missing)
    .test(
      'size',
      `Choose a file of at most ${LARGEST_UPLOAD_MB} MB.`,
      (file) => !file || file.size <= LARGEST_UPLOAD_MB * 2 ** 20,
    );

/** The number that someone signs in with. The server judges it, in whatever way it was typed. */
export const MOBILE_NUMBER_FIELD = {
  name: 'phone',
  label: 'Mobile number',
  type: 'tel',
  rule: requiredText(MAX_LENGTH.phone, 'Enter a mobile number.'),
  refusals: ['invalid_phone', 'not_a_mobile', 'phone_taken', 'phone_deactivated', 'rider_on_ride'],
};

/** The question that a form asks when its number already belongs to a rider. */
export const riderNumberChoice = (newRole) => ({
  phone_is_rider: {
    field: 'phone',
    consequence: `If it becomes ${newRole}, it is signed out and can no longer book rides. Its past rides and receipts are kept.`,
    accept: `Make it ${newRole}`,
    decline: 'Use another number',
    adds: { convertRider: true },
  },
});
