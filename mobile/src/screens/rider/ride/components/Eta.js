import { SECOND } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useCar } from '../hooks/useCar.js';
import { useStyles } from '../RideScreen.styles.js';

export function Eta() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { minutes, time } = useFormat();
  const { car, stale } = useCar();

  if (stale) return <Pill label={t('ride.updating')} tone="warning" />;
  if (car.etaSeconds === null) return <View style={styles.eta} />;

  const wait = minutes(car.etaSeconds);
  const arrival = time(Date.parse(car.recordedAt) + car.etaSeconds * SECOND);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('rider.ride.eta', { wait, arrival })}
      style={[styles.eta, styles.etaKnown]}
    >
      <Text variant="bodyStrong" color="onPrimary">
        {wait}
      </Text>
      <Text variant="caption" color="onPrimary">
        {arrival}
      </Text>
    </View>
  );
}
