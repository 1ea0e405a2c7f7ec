import { defineStyles } from '../../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  // As high with a control as without, so that the rows stay in position when it disappears.
  title: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingTop: 0,
  },
  sheetList: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
