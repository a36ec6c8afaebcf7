import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  country: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
}));
