import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.warning,
  },
  stars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
}));
