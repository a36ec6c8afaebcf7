import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { localDay, nearDayOf } from '@tyari/common/cityTime.js';
import { MINUTE } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../../hooks/useClock.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useServices } from '../../../hooks/useServices.js';

/** With no one on shift, says from when cars are expected. It asks only while `lacksCar`. */
export function useCarsExpected(lacksCar) {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['carsExpected'],
    queryFn: () => api.get('/cars/expected'),
    enabled: useIsFocused() && lacksCar,
    staleTime: 0,
    refetchInterval: MINUTE,
  });
  const at = lacksCar && data?.expectedAt;
  const today = useClock((now) => now < Date.parse(at) && localDay(now));
  if (!today) return null;

  const day = nearDayOf(at, today) ?? 'later';
  return t(`messages.carsExpected.${day}`, { time: format.time(at), date: format.date(at) });
}
