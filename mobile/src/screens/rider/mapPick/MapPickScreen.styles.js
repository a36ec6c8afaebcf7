import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  // High enough for both lines, since a card that changed its height would move the pin.
  spot: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
