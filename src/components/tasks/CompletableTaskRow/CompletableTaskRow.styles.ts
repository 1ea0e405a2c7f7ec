import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  checklist: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  readyHint: { paddingBottom: spacing.md },
}));
