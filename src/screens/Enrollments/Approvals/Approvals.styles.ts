import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  groupings: { paddingTop: spacing.md },
  heading: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
  },
  headingTitle: { flex: 1, minWidth: 0 },
  // As wide for Undo as for the two decisions, so that the row's text does not wrap again.
  actions: {
    minWidth: 2 * sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
