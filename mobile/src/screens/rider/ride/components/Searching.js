import { DRIVER_SEARCH_MS, MINUTE, SECOND } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '../../../../components/States.js';
import { useSecondsUntil } from '../../../../hooks/useClock.js';
import { useStyles } from '../RideScreen.styles.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

export function Searching({ ride }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline
        status={ride.status}
        message={t(ride.reassigned ? 'rider.ride.searchingAgain' : 'rider.ride.searching', {
          minutes: DRIVER_SEARCH_MS / MINUTE,
        })}
        right={<Spinner size={32} />}
      />
      <TimeSpent deadlineAt={ride.deadlineAt} />
      <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} fare={ride.fare} />
    </>
  );
}

function TimeSpent({ deadlineAt }) {
  const styles = useStyles();
  const share = 1 - (useSecondsUntil(deadlineAt) * SECOND) / DRIVER_SEARCH_MS;
  return (
    <View style={styles.track}>
      <View style={[styles.progress, { width: `${Math.max(2, share * 100)}%` }]} />
    </View>
  );
}
