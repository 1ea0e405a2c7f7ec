import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  deleteButtonInset: { paddingRight: sizes.touchTarget - spacing.sm },
  deleteButton: { position: 'absolute', top: spacing.gutter, right: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  timing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  timingText: { flexShrink: 1 },
}));
