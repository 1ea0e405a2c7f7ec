import { defineStyles } from '../../../theme';

const THUMB_DIAMETER = 26;
export const THUMB_TRAVEL = 20;

export const buildStyles = defineStyles(({ colors, opacities, radii, shadows, spacing }) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlInactive,
  },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.onSolid,
    boxShadow: shadows.control,
  },
}));
