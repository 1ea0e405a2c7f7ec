import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  largePill: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md + spacing.xxs },
  largeCount: { fontWeight: '800' },
}));
