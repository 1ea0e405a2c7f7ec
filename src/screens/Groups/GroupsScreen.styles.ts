import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
  listFooter: { paddingTop: spacing.md },
}));
