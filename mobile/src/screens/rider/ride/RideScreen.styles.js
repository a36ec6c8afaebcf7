import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, size, spacing }) => ({
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  tellDriver: { marginVertical: -spacing.sm },
  note: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  eta: {
    minWidth: 72,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  etaKnown: { backgroundColor: colors.primary },
  sharing: {
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.successTint,
  },
  actions: { alignItems: 'flex-start' },
  action: { flex: 1, paddingVertical: spacing.xs, borderRadius: radius.control },
  actionContent: { alignItems: 'center', gap: spacing.xs },
  unavailable: { opacity: 0.4 },
}));
