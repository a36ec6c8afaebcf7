import { View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { makeStyles } from '../../styles/theme/index.js';
import { Icon } from '../Icon.js';

export const PIN_HEIGHT = 44;

/** `end` is `pickup` or `dropoff`. The foot of the stem is the spot. */
export function Pin({ end }) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.head, styles[end]]}>
        <Icon name={end === 'pickup' ? 'hail' : 'flag'} color="surface" size={18} />
      </View>
      <View style={[styles.stem, styles[end]]} />
    </View>
  );
}

export function PlaceMarker({ end, point }) {
  const { MapMarker } = useServices();
  return (
    <MapMarker point={point} anchor="bottom">
      <Pin end={end} />
    </MapMarker>
  );
}

/** Where the phone is. */
export function PositionMarker({ point }) {
  const { MapMarker } = useServices();
  const styles = useStyles();
  return (
    <MapMarker point={point}>
      <View style={styles.position}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => {
  const disc = (size) => ({
    width: size,
    height: size,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  });
  return {
    pin: { height: PIN_HEIGHT, alignItems: 'center' },
    head: { ...disc(32), borderWidth: 2, borderColor: colors.surface, ...shadows.floating },
    stem: { flex: 1, width: 3, borderRadius: radius.round },
    pickup: { backgroundColor: colors.successText },
    dropoff: { backgroundColor: colors.primary },
    position: disc(44),
    halo: { ...disc(44), position: 'absolute', backgroundColor: colors.primary, opacity: 0.16 },
    dot: {
      ...disc(18),
      borderWidth: 3,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  };
});
