import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, shadows, sizes, spacing }) => ({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.lg },
  listContent: { paddingHorizontal: spacing.screenMargin },
  // The height stays when the last page has loaded, so that the rows below do not move.
  listHeader: { minHeight: sizes.control },
  partialNotice: { paddingVertical: spacing.md },
  dayRow: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
  anchorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  anchorLine: { flex: 1, height: 1, backgroundColor: colors.border },
  latestButton: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
}));
