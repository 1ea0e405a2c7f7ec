import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  codeBlock: { gap: spacing.xxs },
  code: { letterSpacing: spacing.xxs },
}));
