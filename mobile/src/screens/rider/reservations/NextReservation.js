import { useNavigation } from '@react-navigation/native';
import { DAY, HOUR } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useClock } from '../../../hooks/useClock.js';
import { useTheme } from '../../../styles/theme/index.js';
import { useStyles } from './reservations.styles.js';
import { useReservations } from '../hooks/useReservations.js';
import { useWhen } from '../hooks/useWhen.js';

/** One that we cancelled shows around its time, when its rider may be looking for the car. */
function belongsOnHome({ status, pickupAt }, now) {
  const msLeft = Date.parse(pickupAt) - now;
  return status === 'booked' || (msLeft > -HOUR && msLeft < DAY);
}

export function NextReservation() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const { when } = useWhen();
  const reservations = useReservations();
  const next =
    reservations[useClock((now) => reservations.findIndex((each) => belongsOnHome(each, now)))];
  if (!next) return null;

  const { text: color, tint: backgroundColor } = tones[next.tone];
  return (
    <Touchable
      borderless
      style={[styles.next, { backgroundColor }]}
      onPress={() => navigation.navigate('History')}
    >
      <Row>
        <Icon name="schedule" tone={next.tone} size={22} />
        <Stack grow>
          <Text variant="smallStrong" style={{ color }}>
            {when(next.pickupAt)}
          </Text>
          <Text variant="small" numberOfLines={1} style={{ color }}>
            {t(`reservations.state.${next.state}`)} · {next.dropoff.label}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone={next.tone} />
      </Row>
    </Touchable>
  );
}
