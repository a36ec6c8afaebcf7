import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ size, spacing }) => ({
  list: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  outdated: { padding: spacing.lg, paddingBottom: spacing.xs },
  retry: { alignSelf: 'flex-end', margin: -spacing.sm, marginTop: 0 },
  ride: { padding: spacing.md, paddingLeft: spacing.lg },
  fare: { minHeight: size.touch },
  struck: { textDecorationLine: 'line-through' },
  // Over the row and not in it, since a screen reader cannot reach a button inside another.
  rebook: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
