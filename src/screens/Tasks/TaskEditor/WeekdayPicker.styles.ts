import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
  chip: { paddingHorizontal: 0 },
}));
