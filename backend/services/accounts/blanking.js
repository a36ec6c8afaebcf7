import { foldAccents, lettersAndDigits } from '@tyari/common/text.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const WORD = /[\p{L}\p{M}]+/gu;
const BETWEEN_DIGITS = String.raw`[\s\p{Pd}.()/]{0,3}`;

// Parts of surnames that are everyday words, and name no one by themselves.
const PARTICLES = [
  'da',
  'de',
  'den',
  'der',
  'do',
  'en',
  'het',
  'in',
  'op',
  'te',
  'ten',
  'ter',
  'van',
];

// Never longer than what it hides, so that a text stays within its limit.
const blank = (found) => '*'.repeat(Math.min(found.length, 3));

/** "Tjon-A-Fat" is also written "Tjon A Fat" and "Tjonafat". */
function spellingsOf(name) {
  const parts = name.split(' ');
  const joined = parts.flatMap((part, index) => [part, parts.slice(index).join('')]);
  return [...(foldAccents(name).match(WORD) ?? []), ...joined.map(lettersAndDigits)];
}

function patternOf(phone) {
  const { countryCallingCode, nationalNumber } = parsePhoneNumberFromString(phone);
  const prefix = String.raw`(?:(?:\+|00)?${countryCallingCode}${BETWEEN_DIGITS})?0?`;
  return new RegExp(prefix + [...nationalNumber].join(BETWEEN_DIGITS), 'gu');
}

/** Gives a function that blanks a person's names and E.164 numbers in a text, however they were typed. */
export function blankerFor({ names, phones }) {
  const words = new Set(
    names.flatMap(spellingsOf).filter((word) => word.length > 1 && !PARTICLES.includes(word)),
  );
  const isName = (word) => words.has(word) || words.has(word.replace(/(?<=...)s$/, ''));
  const patterns = phones.map(patternOf);

  return (text) =>
    patterns
      .reduce((rest, pattern) => rest.replace(pattern, blank), text)
      .replace(WORD, (word) => (isName(foldAccents(word)) ? blank(word) : word));
}
