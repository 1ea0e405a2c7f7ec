import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.warning,
  },
  message: { flexShrink: 1 },
}));
