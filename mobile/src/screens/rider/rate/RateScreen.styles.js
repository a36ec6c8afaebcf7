import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ radius, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.sm },
  star: { padding: spacing.xs, borderRadius: radius.round },
}));
