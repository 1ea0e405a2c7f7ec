import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  gutter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
