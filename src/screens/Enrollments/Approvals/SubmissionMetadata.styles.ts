import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  metadata: { gap: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { flexShrink: 0, marginTop: spacing.xxs },
  text: { flex: 1 },
}));
