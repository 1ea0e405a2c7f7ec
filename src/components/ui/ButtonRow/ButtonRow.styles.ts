import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  wideCell: { flexGrow: 4 },
}));
