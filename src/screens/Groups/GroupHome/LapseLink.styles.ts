import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.warning,
  },
  label: { flex: 1 },
}));
