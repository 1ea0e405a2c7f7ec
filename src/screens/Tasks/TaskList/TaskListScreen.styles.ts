import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  // Narrower than the header's gutter, so that a row's details fit on one line at 320 points.
  narrowContent: { paddingHorizontal: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
}));
