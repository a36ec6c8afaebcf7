import { makeStyles } from '../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, column, radius, shadows, spacing }) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.surfaceMuted },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  // The margin below leaves the map's credit in view.
  control: { alignSelf: 'flex-end', marginRight: spacing.md, marginBottom: spacing.xxl },
  card: {
    ...column,
    maxHeight: '76%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  cardContent: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
}));
