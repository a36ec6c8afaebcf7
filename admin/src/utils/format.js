import * as shared from '@tyari/common/format.js';
import { describeColour } from '@tyari/common/i18n.js';
import { DAY, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { isCancelCode } from '@tyari/common/rideStates.js';
import { format, isValid, parseISO, setISODay } from 'date-fns';
import { t } from '../services/i18n.js';
import { language } from '../services/language.js';

const locale = shared.DATE_LOCALES[language];
const localised = (formatIn) => (value) => formatIn(value, language);

export const formatMoney = localised(shared.formatMoney);
export const formatTypedAmount = (amount) =>
  language === 'nl' ? amount.replace('.', ',') : amount;
export const formatKm = localised(shared.formatKm);
export const formatTime = localised(shared.formatTime);
export const formatDate = localised(shared.formatDate);
export const formatDateTime = localised(shared.formatDateTime);
export const { formatDuration } = shared;
export const formatDayAndTime = localised(shared.formatDayAndTime);
export const formatColour = (typed) => describeColour(typed, t);
export const formatCountry = (code) => new Intl.DisplayNames(language, { type: 'region' }).of(code);
export const formatNumber = new Intl.NumberFormat(language).format;

export const formatMetres = (metres) =>
  metres < 1000 ? `${metres}\u00a0m` : formatKm((metres / 1000).toFixed(1));

/** A day such as `2027-01-31`. Anything else, as an address may hold, comes back as it is. */
export const formatDay = (day, pattern = 'd MMM yyyy') =>
  isValid(parseISO(day)) ? format(parseISO(day), pattern, { locale }) : day;

/** A range of days as `3 Jan – 9 Jan`. */
export const formatDays = ({ from, to }) =>
  [...new Set([from, to])].map((day) => formatDay(day, 'd\u00a0MMM')).join(' – ');

export const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** A day as it stands in a field. */
export const formatTypedDay = (day) => formatDay(day, 'dd-MM-yyyy');

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((day) =>
  format(setISODay(0, day), 'EEE', { locale }),
);

/** A wait to the second, as `4 min 05 s`. */
export function formatWait(seconds) {
  if (seconds < 60) return `${seconds} s`;
  return `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, '0')} s`;
}

/** How long ago something was, in its largest whole unit. */
export function formatAge(moment, now) {
  const ms = Math.max(0, now - new Date(moment));
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s`;
  if (ms < 2 * HOUR) return `${Math.floor(ms / MINUTE)} min`;
  if (ms < 2 * DAY) return t('time.hours', { hours: Math.floor(ms / HOUR) });
  return t('time.days', { count: Math.floor(ms / DAY) });
}

/** Days from 1 (Monday) to 7, in order, as `Mon–Fri` or `Mon, Wed`. */
export function formatWeekdays(days) {
  if (days.length === WEEKDAYS.length) return t('time.everyDay');
  const names = days.map((day) => WEEKDAYS[day - 1]);
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export const formatCancelReason = (reason) =>
  isCancelCode(reason) ? t(`ride.cancelReason.${reason}`) : reason;

/** Erasure leaves a record with no name or place. */
export const orErased = (text) => text ?? t('common.erased');

/** A rider has no name until they finish signing up. */
export const orNoName = (name) => name ?? t('common.noName');
