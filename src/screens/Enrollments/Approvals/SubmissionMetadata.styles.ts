import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  fact: { flexDirection: 'row', gap: spacing.sm },
  icon: { flexShrink: 0, marginTop: spacing.xxs },
  text: { flex: 1 },
}));
