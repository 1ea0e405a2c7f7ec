import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  unreadCount: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  details: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  star: { paddingTop: spacing.xxs },
  detailsText: { flex: 1 },
}));
