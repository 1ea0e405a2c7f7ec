import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing, typography }) => ({
  codeInput: {
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    letterSpacing: spacing.xxs,
  },
}));
