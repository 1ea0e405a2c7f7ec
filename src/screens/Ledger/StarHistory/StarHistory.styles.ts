import { defineStyles } from '../../../theme';

const ROW_TEXT_INSET = 49;

export const buildStyles = defineStyles(({ spacing }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  pendingStars: { marginTop: spacing.lg },
  // Below the row's text. The margins give the button's transparent edges back to the row.
  undoButton: {
    alignSelf: 'flex-start',
    marginLeft: ROW_TEXT_INSET,
    marginTop: -spacing.gutter,
    marginBottom: -spacing.xs,
  },
  listHeader: { paddingBottom: spacing.lg },
  amounts: { alignItems: 'flex-end' },
}));
