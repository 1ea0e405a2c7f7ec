import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  nameField: { flex: 1 },
}));
