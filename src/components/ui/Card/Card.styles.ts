import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  card: { justifyContent: 'center', borderRadius: radii.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  tint: { padding: spacing.xs, backgroundColor: colors.tint },
  onTint: { borderRadius: radii.control, backgroundColor: colors.tintSurface },
  muted: { borderWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  body: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  bodyBesideAction: { paddingRight: spacing.sm },
  bodyAboveFooter: { paddingBottom: spacing.md },
  action: { maxWidth: '45%', justifyContent: 'center', paddingRight: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
