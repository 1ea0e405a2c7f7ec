import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  column: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { gap: spacing.xxs },
  rowTitles: { flex: 1 },
}));
