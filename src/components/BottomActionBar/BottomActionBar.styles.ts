import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.bottomBar,
  },
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
}));
