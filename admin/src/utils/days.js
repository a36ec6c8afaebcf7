import { format, isValid, parseISO } from 'date-fns';

export const formatDay = (day, pattern = 'd MMM yyyy') =>
  isValid(parseISO(day)) ? format(parseISO(day), pattern) : day;
