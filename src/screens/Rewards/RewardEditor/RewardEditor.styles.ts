import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  cashField: { paddingVertical: spacing.md },
  fieldGroup: { gap: spacing.sm },
}));
