import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../components/Layout.js';
import { EndDot } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useSpot } from '../../hooks/useSpot.js';
import { useStyles } from '../QuoteScreen.styles.js';

/** Pickup beside destination. Tapping one searches for another, and keeps the other. */
export function EditableEnds({ ends }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.buttons}>
      <End end="pickup" ends={ends} />
      <End end="dropoff" ends={ends} />
    </Row>
  );
}

function End({ end, ends }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { label } = useSpot(ends[end]);
  return (
    <Touchable
      aria-label={t(`rider.quote.change.${end}`, { label })}
      borderless
      style={styles.end}
      onPress={() => navigation.navigate('Search', { goal: { choose: end, ...ends } })}
    >
      <Row gap="sm">
        <EndDot end={end} />
        <Text variant="smallStrong" numberOfLines={2} shrinks>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
