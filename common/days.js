import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day is a calendar date such as `2027-01-31`. It has no time zone, so the device's own will do. */
export const shiftDay = (day, days) =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' });
