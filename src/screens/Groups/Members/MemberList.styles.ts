import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  searchSpacer: { height: spacing.md },
  listFooter: { marginTop: spacing.md },
}));
