import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  // The grid takes part of the card's padding, which widens the cells' touch targets.
  table: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  avatarColumn: { width: spacing.xxl },
  weekday: { flex: 1 },
  pressableCell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  name: { paddingTop: spacing.xs },
  summaryRow: { gap: spacing.sm, paddingVertical: spacing.sm },
  summaryHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryTexts: { flex: 1 },
  weekCell: { flex: 1, paddingHorizontal: spacing.xxs },
  monthCell: { flex: 1, paddingHorizontal: spacing.xxs / 2 },
}));
