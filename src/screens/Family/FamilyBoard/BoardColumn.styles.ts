import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  column: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  name: { maxWidth: '100%' },
  status: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
}));
