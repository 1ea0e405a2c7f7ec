import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  container: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
