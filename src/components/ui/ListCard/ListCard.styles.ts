import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  surface: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  card: { paddingVertical: spacing.xs, borderRadius: radii.card, boxShadow: shadows.card },
  firstCell: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.cardBottomEdge,
  },
}));
