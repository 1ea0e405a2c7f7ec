import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  listHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  consequences: { gap: spacing.md, paddingTop: spacing.gutter },
}));
