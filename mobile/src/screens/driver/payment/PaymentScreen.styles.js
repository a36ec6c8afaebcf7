import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ spacing, typography }) => ({
  // Large enough for the rider to read from the back seat.
  amount: { fontSize: 56, lineHeight: 64 },
  reference: {
    fontFamily: typography.h3.fontFamily,
    fontSize: typography.h3.fontSize,
    letterSpacing: spacing.sm,
  },
}));
