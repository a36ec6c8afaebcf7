import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ shadows, spacing }) => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
  logo: { width: 88, height: 88, marginBottom: spacing.sm },
  smallLogo: { width: 56, height: 56 },
  card: { width: '100%', maxWidth: 420, gap: spacing.lg, ...shadows.floating },
  roomyCard: { padding: spacing.xl },
}));
