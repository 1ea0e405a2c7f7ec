import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: spacing.xxs },
  code: { letterSpacing: spacing.xxs },
}));
