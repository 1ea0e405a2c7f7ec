import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
}));
