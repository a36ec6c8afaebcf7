import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice.js';
import { ALARM_QUERY } from '../../../../services/rider/alarm.js';

const TONES = { sending: 'warning', sent: 'success', refused: 'danger' };

/** After Emergency, says whether the desk has the alarm. */
export function AlarmState({ ride }) {
  const { t } = useTranslation();
  const press = useQuery(ALARM_QUERY).data;
  if (press?.rideId !== ride.id) return null;
  return <Notice tone={TONES[press.state]} message={t(`alarm.rider.${press.state}`)} />;
}
