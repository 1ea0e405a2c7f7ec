import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  column: { gap: spacing.md },
  // High enough for a streak, so that the tick that starts one moves no row.
  heading: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  name: { maxWidth: '100%' },
  status: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
}));
