import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { gap: spacing.lg, paddingBottom: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xs },
  adjustment: { gap: spacing.sm },
  listFooter: { gap: spacing.md, paddingTop: spacing.md },
}));
