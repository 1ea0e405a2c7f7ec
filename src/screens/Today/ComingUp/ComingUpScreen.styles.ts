import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  scope: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  dayEnd: { paddingBottom: spacing.sm },
}));
