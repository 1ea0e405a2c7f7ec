import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  preview: { marginTop: spacing.sm },
  firstRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  firstTime: { flex: 1, gap: spacing.xxs },
  laterTimes: { gap: spacing.xs },
}));
