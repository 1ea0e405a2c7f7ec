import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  item: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
}));
