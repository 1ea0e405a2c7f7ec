import { defineStyles } from '../../../theme';

/** With less width than this for the text, the badge moves to a line of its own. */
const MIN_PARTICIPATION_WIDTH = 72;

export const buildStyles = defineStyles(({ spacing }) => ({
  unreadCount: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  participation: { flexGrow: 1, flexBasis: MIN_PARTICIPATION_WIDTH },
}));
