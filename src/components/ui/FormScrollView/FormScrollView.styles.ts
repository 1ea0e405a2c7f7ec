import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  scrollView: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.lg },
}));
