import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titleField: { flex: 1 },
}));
