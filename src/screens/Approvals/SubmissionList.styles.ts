import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
