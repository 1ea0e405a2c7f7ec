import { defineStyles } from '../../../theme';

const OPTION_WIDTH = 64;
const MARKER_DIAMETER = 20;

export const buildStyles = defineStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  options: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  option: { width: OPTION_WIDTH, alignItems: 'center', gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  unselectedRing: { borderColor: colors.background, opacity: opacities.pressed },
  addCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  marker: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
