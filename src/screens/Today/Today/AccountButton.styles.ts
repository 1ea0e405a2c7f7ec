import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
}));
