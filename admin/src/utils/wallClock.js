import { tz } from '@date-fns/tz';
import { TIME_ZONE } from '@tyari/common/city.js';
import { format, parseISO } from 'date-fns';

// A date-and-time input has no time zone. Ours hold Paramaribo's, wherever the desk is.
const IN_PARAMARIBO = { in: tz(TIME_ZONE) };

export const toWallClock = (moment) => format(moment, "yyyy-MM-dd'T'HH:mm", IN_PARAMARIBO);
export const fromWallClock = (text) => parseISO(text, IN_PARAMARIBO).getTime();
