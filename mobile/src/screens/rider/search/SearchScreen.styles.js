import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ spacing }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  problem: { padding: spacing.lg },
  refreshing: { position: 'absolute', top: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
}));
