import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  day: {
    minWidth: sizes.touchTarget + spacing.xxs,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
