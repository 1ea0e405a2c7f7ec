import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  unreadBadge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
