import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  overlay: {
    flex: 1,
    backgroundColor: colors.backdrop,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    maxWidth: '75%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  particle: { position: 'absolute' },
  confetti: { width: spacing.sm, height: spacing.lg, borderRadius: spacing.xxs },
}));
