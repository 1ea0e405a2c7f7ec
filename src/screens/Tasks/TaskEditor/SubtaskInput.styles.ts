import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing, typography }) => ({
  field: { paddingVertical: (sizes.row - sizes.touchTarget) / 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginRight: spacing.xs,
    paddingVertical: spacing.md,
    fontWeight: typography.subheading.fontWeight,
  },
}));
