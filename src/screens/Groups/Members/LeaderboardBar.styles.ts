import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: { minWidth: sizes.icon, alignItems: 'center' },
  details: { flex: 1, gap: spacing.xs, marginLeft: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
}));
