import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
}));
