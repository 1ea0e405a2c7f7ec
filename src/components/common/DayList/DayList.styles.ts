import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  title: { paddingBottom: spacing.md },
  laterTitle: { paddingTop: spacing.gutter },
}));
