import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  totals: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  recipient: { flex: 1 },
}));
