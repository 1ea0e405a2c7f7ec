import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  wideField: { flex: 1 },
  cashField: { paddingVertical: spacing.md },
  fieldGroup: { gap: spacing.sm },
}));
