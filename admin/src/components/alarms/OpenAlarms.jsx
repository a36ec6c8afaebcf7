import { Link } from 'react-router-dom';
import { useAlarms } from '../../hooks/useAlerts.js';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { AlarmCard } from './AlarmCard.jsx';

export function OpenAlarms() {
  return useAlarms().map((alarm) => (
    <AlarmCard key={alarm.id} alarm={alarm}>
      {alarm.driverId && (
        <Button as={Link} to={`/?car=${alarm.driverId}`}>
          {t('alarms.showCar')}
        </Button>
      )}
      {alarm.rideId && (
        <Button as={Link} to={`/rides/${alarm.rideId}`}>
          {t('common.openRide')}
        </Button>
      )}
    </AlarmCard>
  ));
}
