import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ colors, radius, shadows, size, spacing }) => ({
  onMap: {
    flexShrink: 1,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  timeTrack: {
    height: size.stripe,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  timeLeft: { flex: 1, backgroundColor: colors.primary },
  sideAction: { minWidth: 72, alignSelf: 'stretch' },
  mainAction: { flex: 1 },
  choice: { minHeight: size.touch, paddingVertical: spacing.xs },
}));
