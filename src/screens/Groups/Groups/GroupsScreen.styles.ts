import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
}));
