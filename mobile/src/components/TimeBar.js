import { View } from 'react-native';
import { makeStyles } from '../styles/theme/index.js';

/** A thin bar, filled for a `share` from 0 to 1. */
export function TimeBar({ share }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { width: `${Math.max(0, share) * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: {
    height: size.stripe,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  filled: { flex: 1, minWidth: size.stripe, backgroundColor: colors.primary },
}));
