import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  pendingStars: { marginTop: spacing.lg },
  // The margins give the button's transparent edges to the title.
  undoColumn: { width: sizes.touchTarget, marginHorizontal: -spacing.md },
  listHeader: { paddingBottom: spacing.lg },
  amounts: { alignItems: 'flex-end' },
}));
