import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ sizes, spacing, typography }) => ({
  field: { paddingVertical: (sizes.row - sizes.touchTarget) / 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginRight: spacing.xs,
    fontWeight: typography.subheading.fontWeight,
  },
}));
