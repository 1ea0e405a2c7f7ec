import { defineStyles } from '../../theme';

/** Below this width the badge moves to its own line. */
const MIN_TIMING_WIDTH = 112;

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  summary: { paddingRight: sizes.touchTarget - spacing.sm },
  deleteButton: { position: 'absolute', top: spacing.gutter, right: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  timing: {
    flexGrow: 1,
    flexBasis: MIN_TIMING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  timingText: { flex: 1 },
}));
