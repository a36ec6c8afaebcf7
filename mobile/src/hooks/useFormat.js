import {
  formatDate,
  formatDateTime,
  formatKm,
  formatMoney,
  formatTime,
  wholeMinutes,
} from '@tyari/common/format.js';
import { describeColour } from '@tyari/common/i18n.js';
import { useTranslation } from 'react-i18next';

/** The shared formats, in the user's language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const localised = (format) => (value) => format(value, i18n.language);
  return {
    money: localised(formatMoney),
    km: localised(formatKm),
    metres: (metres) => formatKm((metres / 1000).toFixed(1), i18n.language),
    time: localised(formatTime),
    date: localised(formatDate),
    dateTime: localised(formatDateTime),
    period: (start, end) =>
      formatDateTime(start, i18n.language) + (end ? `–${formatTime(end, i18n.language)}` : ''),
    colour: (typed) => describeColour(typed, t),
    minutes: (seconds) => t('app.minutes', { minutes: wholeMinutes(seconds) }),
    countdown: (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  };
}
