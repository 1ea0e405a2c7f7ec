import { defineStyles } from '../../../theme';

const DOT_SIZE = 10;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
