import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { wallClockAt } from './cityTime.js';

const NO_BREAK_SPACE = '\u00a0';

// Dutch shortens a weekday to two letters, where date-fns has "maa" and "woe".
const dutchWeekday = (day, { width }) =>
  nl.localize.day(day, { width: width === 'abbreviated' ? 'short' : width });

export const DATE_LOCALES = {
  en: enGB,
  nl: { ...nl, localize: { ...nl.localize, day: dutchWeekday } },
};

/** Money and distances travel as decimal strings, and are never turned into floats to be shown. */
function formatDecimal(decimal, language) {
  const [thousands, point] = language === 'nl' ? '.,' : ',.';
  const [whole, fraction] = decimal.split('.');
  return `${whole.replace(/\B(?=(\d{3})+$)/g, thousands)}${point}${fraction}`;
}

/** To a reader of Dutch in Suriname, a bare "$" means Surinamese dollars. */
export function formatMoney(amount, language) {
  if (amount.startsWith('-')) return `−${formatMoney(amount.slice(1), language)}`;
  return `${language === 'nl' ? `US$${NO_BREAK_SPACE}` : '$'}${formatDecimal(amount, language)}`;
}

export const formatKm = (distanceKm, language) =>
  `${formatDecimal(distanceKm, language)}${NO_BREAK_SPACE}km`;

/** A wait in whole minutes. It never reads 0 while the car is still under way. */
export const wholeMinutes = (seconds) => Math.max(1, Math.round(seconds / 60));

/** Hours and minutes, as `7:05`. */
export function formatDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

const inParamaribo = (pattern) => (moment, language) =>
  format(wallClockAt(moment), pattern, { locale: DATE_LOCALES[language] ?? enGB });

export const formatTime = inParamaribo('HH:mm');
export const formatDate = inParamaribo('d MMM yyyy');
export const formatDayAndTime = inParamaribo('EEE d MMM, HH:mm');
export const formatWeekdayDate = inParamaribo('EEE d MMM');
export const formatDateTime = inParamaribo('d MMM yyyy, HH:mm');
