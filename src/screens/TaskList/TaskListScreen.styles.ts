import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
}));
