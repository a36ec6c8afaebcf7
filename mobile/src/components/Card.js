import { View } from 'react-native';
import { makeStyles, useTheme } from '../styles/theme/index.js';

/** `tone` adds the stripe. `flush` drops the padding, for a card of rows. */
export function Card({ tone, flush, style, children, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...props}>
      {children}
      {tone && <View style={[styles.stripe, { backgroundColor: tones[tone].accent }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, size, spacing }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.stripe },
}));
