import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
}));
