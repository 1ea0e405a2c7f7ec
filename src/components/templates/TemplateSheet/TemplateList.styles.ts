import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  categories: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  rows: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
