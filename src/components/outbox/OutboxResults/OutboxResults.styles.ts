import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  notice: {
    gap: spacing.sm,
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    // Separates a success from a tinted header of the same color.
    borderWidth: 2,
    borderColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  dismissButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
