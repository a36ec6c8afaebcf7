import { HOME_COUNTRY } from '@tyari/common/city.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { Refusal } from './refusal.js';

const RECEIVES_SMS = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Reads a number however it was typed. `number` is its E.164 form. */
export function parsePhone(text) {
  const phone = parsePhoneNumberFromString(text, HOME_COUNTRY);
  if (!phone?.isValid()) throw new Refusal('invalid_phone');
  return phone;
}

export function parseMobile(text) {
  const phone = parsePhone(text);
  // Satellite phones count as mobile, but belong to no country and cost a fortune to reach.
  if (!phone.country || !RECEIVES_SMS.includes(phone.getType())) throw new Refusal('not_a_mobile');
  return phone;
}
