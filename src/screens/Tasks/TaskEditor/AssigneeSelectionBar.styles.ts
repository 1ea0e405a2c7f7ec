import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.sm },
  count: { flex: 1 },
}));
