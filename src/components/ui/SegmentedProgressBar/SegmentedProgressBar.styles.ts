import { defineStyles } from '../../../theme';

const TRACK_HEIGHT = 16;
const THIN_TRACK_HEIGHT = 10;

export const buildStyles = defineStyles(({ colors, opacities, radii, spacing }) => ({
  track: {
    height: TRACK_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  thinTrack: { height: THIN_TRACK_HEIGHT },
  trackOnTint: { backgroundColor: colors.surface },
  translucent: { opacity: opacities.disabled },
  segment: { flex: 1 },
  segmentGap: { marginLeft: spacing.xxs },
}));
