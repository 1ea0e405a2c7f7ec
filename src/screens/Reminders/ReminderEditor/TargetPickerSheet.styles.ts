import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.md },
}));
