import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  list: { flex: 1 },
  header: { gap: spacing.md },
  dueSection: { height: spacing.md },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  trailingCards: { gap: spacing.md, paddingTop: spacing.md },
}));
