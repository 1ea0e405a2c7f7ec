import { defineStyles } from '../../../theme';

const SHARE_STARS_WIDTH = 64;

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.md },
  periodCard: { gap: spacing.sm, paddingTop: spacing.xs },
  periodRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.sm,
  },
  periodTitle: { flex: 1 },
  sectionTitle: { paddingTop: spacing.xs },
  shareRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  shareName: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkingText: { flexShrink: 1 },
  shareStars: { minWidth: SHARE_STARS_WIDTH, alignItems: 'flex-end' },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  chartColumn: { flex: 1, alignItems: 'center', gap: spacing.xs },
  chartBar: {
    width: '80%',
    minHeight: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.star,
  },
  emptyChartBar: { backgroundColor: colors.border },
}));
