import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  growingChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
