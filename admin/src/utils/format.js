import { formatMoney } from '@tyari/common/format.js';
import { DAY, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import ride from '@tyari/common/locales/en/ride.js';

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Money that refunds can take below zero. */
export const formatBalance = (amount) =>
  amount.startsWith('-') ? `−${formatMoney(amount.slice(1))}` : formatMoney(amount);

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
  if (ms < 2 * DAY) return `${Math.floor(ms / HOUR)} h`;
  return counted(Math.floor(ms / DAY), 'day');
}

/** Days from 1 (Monday) to 7, in order, as `Mon–Fri` or `Mon, Wed`. */
export function formatWeekdays(days) {
  if (days.length === WEEKDAYS.length) return 'Every day';
  const names = days.map((day) => WEEKDAYS[day - 1]);
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export const formatCancelReason = (reason) =>
  Object.hasOwn(ride.cancelReason, reason) ? ride.cancelReason[reason] : reason;

/** Erasure leaves a record with no name or place. */
export const orErased = (text) => text ?? 'Erased';
