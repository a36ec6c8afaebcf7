import { HOME_COUNTRY } from '@tyari/common/city.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { Refusal } from './refusal.js';

const RECEIVES_SMS = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

// No Surinamese number starts with a 0, but people write one before it, as in +597 (0)741 2345.
const withoutLeadingZero = (phone) =>
  phone?.country === HOME_COUNTRY && phone.nationalNumber.startsWith('0') && !phone.ext
    ? parsePhoneNumberFromString(phone.nationalNumber.slice(1), HOME_COUNTRY)
    : phone;

/** Reads a number however it was typed, or gives null. `number` is its E.164 form. */
export function readPhone(text) {
  const phone = withoutLeadingZero(parsePhoneNumberFromString(text, HOME_COUNTRY));
  // A second number after a comma reads as an extension, which E.164 would drop unseen.
  return phone?.isValid() && !phone.ext ? phone : null;
}

export function parsePhone(text) {
  const phone = readPhone(text);
  if (!phone) throw new Refusal('invalid_phone');
  return phone;
}

// Satellite phones count as mobile, but belong to no country and cost a fortune to reach.
export const isMobile = (phone) => Boolean(phone.country) && RECEIVES_SMS.includes(phone.getType());

export function parseMobile(text) {
  const phone = parsePhone(text);
  if (!isMobile(phone)) throw new Refusal('not_a_mobile');
  return phone;
}
