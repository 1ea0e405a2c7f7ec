import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
  // Keeps Back and the header actions reachable. Above a sheet, the backdrop covers them anyway.
  belowHeader: { marginTop: sizes.touchTarget + spacing.lg },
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
