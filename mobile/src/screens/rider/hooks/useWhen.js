import { localDay, nearDayOf } from '@tyari/common/cityTime.js';
import { formatTime, formatWeekdayDate } from '@tyari/common/format.js';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../../hooks/useClock.js';

/** Words for a coming moment: its `day`, as "Tomorrow", or `when` it is, as "Tomorrow, 06:30". */
export function useWhen() {
  const { t, i18n } = useTranslation();
  const today = useClock(localDay);

  function day(moment) {
    const name = nearDayOf(moment, today);
    return name ? t(`reservations.day.${name}`) : formatWeekdayDate(moment, i18n.language);
  }

  return { day, when: (moment) => `${day(moment)}, ${formatTime(moment)}` };
}
