import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
