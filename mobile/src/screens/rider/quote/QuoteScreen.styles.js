import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, size, spacing }) => ({
  end: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: spacing.sm },
  ends: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  facts: { flexWrap: 'wrap' },
  total: { marginTop: -spacing.sm, backgroundColor: colors.surface },
  buttons: { alignItems: 'stretch' },
  confirm: { flex: 1 },
}));
