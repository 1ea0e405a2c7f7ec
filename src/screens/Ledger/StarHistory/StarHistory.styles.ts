import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  total: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  listHeader: { paddingBottom: spacing.lg },
  amounts: { alignItems: 'flex-end' },
}));
