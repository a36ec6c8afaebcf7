import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../styles/theme/index.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

/** A green dot for the pickup and a blue one for the destination, as on the map. */
export function EndDot({ end }) {
  const styles = useStyles();
  return <View style={[styles.dot, styles[end]]} />;
}

/** A place's label with its detail, which comes under it, or when `compact` after it if it fits. */
export function PlaceName({ place: { label, detail }, compact }) {
  const styles = useStyles();
  return (
    <View style={compact && styles.oneLine}>
      <Text variant={compact ? 'smallStrong' : 'bodyStrong'} shrinks>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color="textMuted" shrinks>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Pickup above destination, joined by a line. `compact` drops the captions. */
export function RouteEnds({ pickup, dropoff, compact }) {
  const { t } = useTranslation();
  return (
    <View>
      <End end="pickup" caption={t('ride.pickup')} place={pickup} compact={compact} />
      <End end="dropoff" caption={t('ride.destination')} place={dropoff} compact={compact} />
    </View>
  );
}

function End({ end, caption, place, compact }) {
  const styles = useStyles();
  return (
    <Row accessible>
      <View style={styles.rail}>
        <View style={[styles.line, end === 'dropoff' && styles.drawn]} />
        <EndDot end={end} />
        <View style={[styles.line, end === 'pickup' && styles.drawn]} />
      </View>
      <Stack grow style={styles.words}>
        {!compact && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
        <PlaceName place={place} compact={compact} />
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.border },
  dot: { width: 14, height: 14, borderWidth: 4, borderRadius: radius.round },
  pickup: { borderColor: colors.success },
  dropoff: { borderColor: colors.primary },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  words: { paddingVertical: spacing.xs },
}));
