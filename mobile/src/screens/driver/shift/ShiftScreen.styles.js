import { makeStyles } from '../../../styles/theme/index.js';

export const useStyles = makeStyles(({ radius, size, spacing }) => ({
  topAligned: { alignItems: 'flex-start' },
  corner: { margin: -spacing.md, marginLeft: -spacing.sm },
  half: { flexGrow: 1, minWidth: '45%' },

  scene: { margin: -spacing.lg, marginBottom: spacing.xs, aspectRatio: 360 / 112 },
  picture: { width: '100%', height: '100%' },

  toggle: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  mainToggle: { paddingVertical: spacing.lg + spacing.xs },
  track: { width: 56, padding: spacing.xs, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.round },

  levels: { flexWrap: 'wrap' },
  level: { flexGrow: 1, minWidth: '30%' },
  fullLevel: { width: '100%' },

  car: { padding: spacing.lg },
  carState: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
