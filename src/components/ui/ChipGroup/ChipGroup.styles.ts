import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  growingChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  gridChip: { minWidth: '30%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
