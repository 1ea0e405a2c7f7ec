import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  cashField: { paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fieldGroup: { gap: spacing.sm },
}));
