import { format, isValid, parse } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';

// In Dutch, date-fns takes the character after a short month as its full stop.
const DAY_PATTERNS = [
  'd M yy',
  'd M yyyy',
  'd MMMM yy',
  'd MMMM yyyy',
  'd MMMyy',
  'd MMMyyyy',
  'yyyy M d',
  'ddMMyyyy',
];
const TIME_PATTERNS = ['H mm', 'H', 'h mm a', 'h a'];

/** Words and numbers, with one space between them however they were separated. */
const spaced = (text) => text.match(/\d+|\p{L}+/gu)?.join(' ') ?? '';

const readings = (text, patterns) =>
  patterns
    .flatMap((pattern) => [enGB, nl].map((locale) => parse(text, pattern, new Date(), { locale })))
    .filter(isValid);

/** `31-1-27`, `31/01/2027` or `31 jan 2027` as `2027-01-31`, or null. The month is never first. */
export const parseDay = (typed) =>
  readings(spaced(typed), DAY_PATTERNS)
    .map((date) => format(date, 'yyyy-MM-dd'))
    .find((day) => /^(19|20)/.test(day)) ?? null;

/** `19:30`, `19.30`, `1930` or `7:30 pm` as `19:30`, or null. */
export function parseTime(typed) {
  const text = spaced(typed)
    .replace(/^(\d\d?)(\d\d)\b/, '$1 $2')
    .replace(/ u(ur)?\b/i, '');
  // "7.3" could mean 07:03 or 07:30.
  if (/ \d\b/.test(text)) return null;
  const [time] = readings(text, TIME_PATTERNS);
  return time ? format(time, 'HH:mm') : null;
}
