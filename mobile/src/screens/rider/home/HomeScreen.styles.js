import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, size, spacing }) => {
  const field = {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  };
  return {
    pickup: {
      ...field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    whereTo: { ...field, backgroundColor: colors.primary },
    lead: { width: 22, alignItems: 'center' },
    shortcuts: { minHeight: size.touch, marginHorizontal: -spacing.lg },
    shortcutsContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
    chip: {
      minHeight: size.touch,
      maxWidth: 200,
      justifyContent: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.round,
    },
  };
});
