import { addDays, format, isValid, parseISO } from 'date-fns';

// A day is a calendar date such as `2027-01-31`. It has no time zone, so the device's own will do.

export const shiftDay = (day, days) => format(addDays(parseISO(day), days), 'yyyy-MM-dd');

export const formatDay = (day, pattern = 'd MMM yyyy') =>
  isValid(parseISO(day)) ? format(parseISO(day), pattern) : day;
