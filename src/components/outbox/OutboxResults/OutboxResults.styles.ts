import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ radii, spacing }) => ({
  notice: {
    gap: spacing.sm,
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  dismissButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
