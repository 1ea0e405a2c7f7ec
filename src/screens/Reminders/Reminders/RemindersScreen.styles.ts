import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { paddingTop: spacing.md },
  notice: { marginBottom: spacing.md },
  heading: { paddingTop: spacing.xs },
  listFooter: { paddingTop: spacing.md },
}));
