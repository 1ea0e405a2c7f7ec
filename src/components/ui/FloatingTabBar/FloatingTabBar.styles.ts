import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  selectedLabel: { fontWeight: '700' },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
}));
