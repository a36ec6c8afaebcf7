import { makeStyles } from '../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  next: { borderWidth: 2, borderColor: colors.primary },
  refused: { borderColor: colors.danger },
  // iOS gives no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
