import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ radius, size, spacing }) => ({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
  next: {
    minHeight: size.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
}));
