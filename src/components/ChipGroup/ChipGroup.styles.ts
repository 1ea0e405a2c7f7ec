import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  growingChip: { flexGrow: 1, paddingHorizontal: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The vertical padding and margin cancel out; they keep the shadows from being clipped.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.sm,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
