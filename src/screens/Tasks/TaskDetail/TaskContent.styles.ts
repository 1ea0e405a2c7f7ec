import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md },
}));
