import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    backgroundColor: colors.surface,
    // The one-point line separates the bar from cards in dark mode, where shadows are invisible.
    boxShadow: `0px -1px 0px ${colors.border}, ${shadows.bottomBar}`,
  },
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
}));
