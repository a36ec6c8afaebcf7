import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Row, Stack } from '../../../../components/Layout.js';
import { EndDot, PlaceName } from '../../../../components/RouteEnds.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useSpot } from '../../hooks/useSpot.js';
import { useStyles } from '../QuoteScreen.styles.js';

/** Pickup above destination. Tapping one searches for another, and keeps the other. */
export function EditableEnds({ ends }) {
  const styles = useStyles();
  return (
    <Stack style={styles.ends}>
      <End end="pickup" ends={ends} />
      <Divider />
      <End end="dropoff" ends={ends} />
    </Stack>
  );
}

function End({ end, ends }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { label, detail } = useSpot(ends[end]);
  return (
    <Touchable
      aria-label={t(`rider.quote.change.${end}`, { label })}
      accessibilityHint={detail}
      style={styles.end}
      onPress={() => navigation.navigate('Search', { goal: { choose: end, ...ends } })}
    >
      <Row gap="sm">
        <EndDot end={end} />
        <Stack grow>
          <PlaceName compact place={{ label, detail }} />
        </Stack>
      </Row>
    </Touchable>
  );
}
