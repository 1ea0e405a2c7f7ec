import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  totals: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // An amount that does not fit beside the name wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  recipient: { flexShrink: 1 },
}));
