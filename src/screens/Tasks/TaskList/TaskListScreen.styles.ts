import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
}));
