import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  onMap: {
    flexShrink: 1,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  alarm: { marginRight: 'auto' },
  sideAction: { minWidth: 72, alignSelf: 'stretch' },
  mainAction: { flex: 1 },
}));
