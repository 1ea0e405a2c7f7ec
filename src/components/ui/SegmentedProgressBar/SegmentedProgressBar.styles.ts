import { defineStyles } from '../../../theme';

const TRACK_HEIGHT = 16;

export const buildStyles = defineStyles(({ colors, opacities, radii, spacing }) => ({
  track: {
    height: TRACK_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOnTint: { backgroundColor: colors.surface },
  translucent: { opacity: opacities.disabled },
  segment: { flex: 1 },
  segmentGap: { marginLeft: spacing.xxs },
}));
